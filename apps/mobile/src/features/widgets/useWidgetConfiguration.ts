import type { Topic } from "@meantime/domain";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { listTopics } from "../../repositories/topicRepository";
import { useServices } from "../../state/servicesContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useFormSubmission } from "../../state/useFormSubmission";
import {
  loadWidgetTopics,
  saveWidgetConfig,
  toggleWidgetTopic,
} from "../../usecases/widgets/widgetConfigs";
import type { WidgetIdentity } from "../../usecases/widgets/widgetContent";

type WidgetConfiguration = {
  query: UseQueryResult<{ topics: Topic[] }>;
  selectedIds: string[];
  errorMessage: string | undefined;
  toggleTopic(topicId: string): void;
  saveSelection(): Promise<void>;
};

export function useWidgetConfiguration(
  widget: WidgetIdentity,
  onSaved: () => void,
): WidgetConfiguration {
  const { t } = useTranslation("widgets");
  const services = useServices();
  const { submitWrite, errorMessage } = useFormSubmission();
  const query = useDatabaseQuery(["widgetTopics", widget.widgetId], async (executor) => ({
    topics: await listTopics(executor),
    savedTopics: await loadWidgetTopics(executor, widget.widgetId),
  }));
  const [editedIds, setEditedIds] = useState<string[]>();
  const [isRefused, setIsRefused] = useState(false);
  const selectedIds = editedIds ?? query.data?.savedTopics?.map((topic) => topic.id) ?? [];

  return {
    query,
    selectedIds,
    errorMessage: isRefused ? t("tooManyTopics") : errorMessage,
    toggleTopic(topicId) {
      const toggledIds = toggleWidgetTopic(widget.kind, selectedIds, topicId);
      setIsRefused(toggledIds === null);
      setEditedIds(toggledIds ?? selectedIds);
    },
    saveSelection() {
      setIsRefused(false);
      const config = { ...widget, topicIds: selectedIds };
      return submitWrite(() => saveWidgetConfig(services, config), onSaved);
    },
  };
}
