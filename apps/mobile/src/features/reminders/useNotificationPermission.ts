import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PermissionStatus } from "../../platform/reminderScheduler";
import { useServices } from "../../state/servicesContext";
import { useSystemAction } from "../../state/useSystemAction";
import { requestNotificationPermission } from "../../usecases/reminders/reminderPermissions";

/** The prefix of every query that reads a permission. ReminderLifecycle refetches them. */
export const PERMISSION_QUERY_KEY = "reminderPermissions";

type NotificationPermission = {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Denied, or refused on this screen, after which Android may still report "undetermined". */
  isRefused: boolean;
  requestPermission(onGranted?: () => void): void;
  openSettings(): void;
};

export function useNotificationPermission(): NotificationPermission {
  const services = useServices();
  const { reminderScheduler } = services;
  const { t } = useTranslation("reminders");
  const runSystemAction = useSystemAction(t("systemError"));
  const [hasRequestFailed, setHasRequestFailed] = useState(false);
  const { data: status } = useQuery({
    queryKey: [PERMISSION_QUERY_KEY, "status"],
    queryFn: () => reminderScheduler.getPermissionStatus(),
  });

  return {
    status,
    isRefused: status === "denied" || (status === "undetermined" && hasRequestFailed),
    requestPermission: (onGranted) =>
      runSystemAction(async () => {
        if ((await requestNotificationPermission(services)) === "granted") onGranted?.();
        else setHasRequestFailed(true);
      }),
    openSettings: () => runSystemAction(reminderScheduler.openNotificationSettings),
  };
}
