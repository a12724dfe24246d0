import { joinFacts } from "@meantime/i18n";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { ProgressBar } from "../../components/ProgressBar";
import { countPeriodDays, MAX_REPORT_RECORDS } from "../../usecases/reports/reportRequest";
import type { ReportForm } from "./useReportForm";

/** The progress, the reason that the report is blocked, or what it will contain. */
function ReportStatus({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { progress, errorCode, period, topicIds, recordCount } = form;
  if (progress !== null) return <ProgressBar label={t("export.preparing")} fraction={progress} />;
  if (errorCode) {
    const message = t(`form.errors.${errorCode}`, { limit: MAX_REPORT_RECORDS });
    return <FieldError error={message} align="center" />;
  }
  return (
    <AppText variant="caption" tone="secondary" align="center" className="py-1">
      {joinFacts([
        t("common:dayCount", { count: countPeriodDays(period) }),
        t("common:topicCount", { count: topicIds.length }),
        topicIds.length > 0 && t("common:logCount", { count: recordCount }),
      ])}
    </AppText>
  );
}

export function ReportFooter({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation("reports");
  const isBusy = form.progress !== null;
  return (
    <>
      <View className="min-h-7 justify-center">
        <ReportStatus form={form} />
      </View>
      <Button
        icon={FileText}
        label={t(isBusy ? "export.preparing" : "form.create")}
        isBusy={isBusy}
        onPress={form.submitForm}
      />
    </>
  );
}
