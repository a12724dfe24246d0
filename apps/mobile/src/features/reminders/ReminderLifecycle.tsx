import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { queryClient } from "../../state/queryClient";
import { useServices } from "../../state/servicesContext";
import { useForeground } from "../../state/useForeground";
import { reconcileReminders } from "../../usecases/reminders/reconcileReminders";
import { PermissionPrompts } from "./PermissionPrompts";
import { PERMISSION_QUERY_KEY } from "./useNotificationPermission";

/** Render it after the navigator, whose effects must have run before a cold-start tap navigates. */
export function ReminderLifecycle(): ReactElement {
  const services = useServices();
  const { reminderScheduler, logError } = services;
  const navigation = useNavigation();

  // Permissions can change in the system's settings while the app is in the background.
  useForeground(() => {
    void queryClient.invalidateQueries({ queryKey: [PERMISSION_QUERY_KEY] });
    reconcileReminders(services, { shouldRescheduleAll: true }).catch((error) =>
      logError("reconcileReminders failed", error),
    );
  });

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((topicId) => {
        navigation.navigate("RecordEditor", { topicId });
      }),
    [reminderScheduler, navigation],
  );

  return <PermissionPrompts />;
}
