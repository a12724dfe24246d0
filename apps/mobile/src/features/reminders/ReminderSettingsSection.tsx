import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { useServices } from "../../state/servicesContext";
import { useSystemAction } from "../../state/useSystemAction";
import { useNotificationPermission } from "./useNotificationPermission";

export function ReminderSettingsSection(): ReactElement {
  const { t } = useTranslation("reminders");
  const { reminderScheduler } = useServices();
  const runSystemAction = useSystemAction(t("systemError"));
  const { status, isRefused, requestPermission, openSettings } = useNotificationPermission();
  const displayedStatus = isRefused ? "denied" : status;

  return (
    <>
      <SectionHeader title={t("title")} />
      <RowGroup>
        <LinkRow
          icon={Bell}
          label={t("notifications.label")}
          value={displayedStatus && t(`notifications.${displayedStatus}`)}
          // iOS lists an app's notification settings only after the app has asked.
          onPress={displayedStatus === "undetermined" ? () => requestPermission() : openSettings}
        />
        {reminderScheduler.needsExactAlarmPermission && (
          <LinkRow
            icon={AlarmClock}
            label={t("exactAlarms.title")}
            hint={t("exactAlarms.message")}
            onPress={() => runSystemAction(reminderScheduler.openExactAlarmSettings)}
          />
        )}
      </RowGroup>
    </>
  );
}
