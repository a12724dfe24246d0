import type { Topic } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { SwitchRow } from "../../components/rows/SwitchRow";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { TopicIcon } from "../../components/TopicIcon";
import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import { setTopicCategory } from "../../usecases/categories";
import type { CategoriesAndTopics } from "./useCategoriesAndTopics";

type CategoryTopicsSheetProps = CategoriesAndTopics & { categoryId: string; onClose(): void };

/** Each switch saves at once. Switching a topic off again returns it to the category it was in. */
export function CategoryTopicsSheet({
  categoryId,
  categories,
  topics,
  onClose,
}: CategoryTopicsSheetProps): ReactElement {
  const { t } = useTranslation(["categories", "common"]);
  const services = useServices();
  const runWrite = useWriteAction();
  const [initialTopics] = useState(topics);

  function renderTopic(topic: Topic): ReactElement {
    const isMember = topic.categoryId === categoryId;
    const initialId = initialTopics.find(({ id }) => id === topic.id)?.categoryId;
    const otherCategory = categories.find(({ id }) => id === initialId && id !== categoryId);
    const targetId = isMember ? (otherCategory?.id ?? null) : categoryId;
    return (
      <SwitchRow
        key={topic.id}
        label={topic.name}
        leading={<TopicIcon topic={topic} size={36} />}
        hint={
          otherCategory && !isMember
            ? t("currentCategory", { name: otherCategory.name })
            : undefined
        }
        isOn={isMember}
        onChange={() => runWrite(() => setTopicCategory(services, topic.id, targetId))}
      />
    );
  }

  return (
    <PickerSheet
      title={t("chooseTopics")}
      onClose={onClose}
      footer={<Button label={t("common:actions.done")} onPress={onClose} />}
    >
      {topics.map(renderTopic)}
    </PickerSheet>
  );
}
