import type { Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useTopicPalette } from "../../theme/useTheme";

type NotEnoughLogsProps = { topic: Topic; icon: LucideIcon; title: string; message: string };

export function NotEnoughLogs({ topic, ...emptyStateProps }: NotEnoughLogsProps): ReactElement {
  const { t } = useTranslation("statistics");
  const navigation = useNavigation();
  return (
    <EmptyState palette={useTopicPalette(topic.color)} {...emptyStateProps}>
      <Button
        label={t("addLog")}
        onPress={() => navigation.navigate("RecordEditor", { topicId: topic.id })}
      />
    </EmptyState>
  );
}
