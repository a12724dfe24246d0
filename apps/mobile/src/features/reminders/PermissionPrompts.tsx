import { useQuery } from "@tanstack/react-query";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/Dialog";
import { useServices } from "../../state/servicesContext";
import { useSystemAction } from "../../state/useSystemAction";
import {
  findDuePrompt,
  markPromptShown,
  requestNotificationPermission,
} from "../../usecases/reminders/reminderPermissions";
import { PERMISSION_QUERY_KEY } from "./useNotificationPermission";

/** Asks once for each permission that a saved reminder lacks, also when a backup restored it. */
export function PermissionPrompts(): ReactElement | null {
  const { t } = useTranslation("reminders");
  const services = useServices();
  const runSystemAction = useSystemAction(t("systemError"));
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: prompt } = useQuery({
    queryKey: [PERMISSION_QUERY_KEY, "duePrompt"],
    queryFn: () => findDuePrompt(services),
  });

  useEffect(() => {
    if (prompt !== "notifications") return;
    requestNotificationPermission(services).catch((error) =>
      services.logError("requestNotificationPermission failed", error),
    );
  }, [prompt, services]);

  function dismissDialog(): void {
    setIsDismissed(true);
    markPromptShown(services, "exactAlarms").catch((error) =>
      services.logError("markPromptShown failed", error),
    );
  }

  if (prompt !== "exactAlarms" || isDismissed) return null;
  return (
    <ConfirmDialog
      icon={AlarmClock}
      title={t("exactAlarms.title")}
      message={t("exactAlarms.message")}
      confirmLabel={t("openSettings")}
      cancelLabel={t("exactAlarms.notNow")}
      onConfirm={() => {
        dismissDialog();
        runSystemAction(services.reminderScheduler.openExactAlarmSettings);
      }}
      onCancel={dismissDialog}
    />
  );
}
