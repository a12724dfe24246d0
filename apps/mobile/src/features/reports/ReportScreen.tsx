import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { listTopics } from "../../repositories/topicRepository";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { PeriodSection } from "./PeriodSection";
import { ReportFooter } from "./ReportFooter";
import { TopicChecklist } from "./TopicChecklist";
import { useReportForm } from "./useReportForm";

export function ReportScreen({ navigation }: ScreenProps<"Report">): ReactElement {
  const { t } = useTranslation(["reports", "topics"]);
  const topicsQuery = useDatabaseQuery(["reportTopics"], listTopics);
  const topics = topicsQuery.data ?? [];
  const form = useReportForm(topics);
  return (
    <Screen
      header={<ScreenHeader title={t("export.report")} />}
      footer={topics.length > 0 && <ReportFooter form={form} />}
    >
      <QueryView query={topicsQuery}>
        {() =>
          topics.length === 0 ? (
            <EmptyState
              icon={FileText}
              title={t("topics:home.emptyTitle")}
              message={t("form.emptyMessage")}
            >
              <Button
                label={t("topics:home.useTemplate")}
                onPress={() => navigation.navigate("TemplatePicker")}
              />
            </EmptyState>
          ) : (
            <ScreenScrollView>
              <PeriodSection form={form} />
              <TopicChecklist topics={topics} form={form} />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}
