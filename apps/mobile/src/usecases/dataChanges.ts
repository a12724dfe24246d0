import type { SqlExecutor } from "../db/database";
import type { AppServices } from "../platform/appServices";
import { useClockStore } from "../state/clockStore";
import { queryClient } from "../state/queryClient";
import { reconcileReminders } from "./reminders/reconcileReminders";

async function refetchQueries(): Promise<void> {
  // A screen that opens later must not start from an outdated result.
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  // invalidateQueries alone would keep a first fetch that started before the write.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** Never rejects. */
export function updateWidgets({ widgetUpdater, logError }: AppServices): Promise<void> {
  return widgetUpdater.updateWidgets().catch((error) => logError("updateWidgets failed", error));
}

/** Brings screens, reminders and widgets in line with the database. Never rejects. */
export async function publishDataChange(services: AppServices): Promise<void> {
  const { clock, logError } = services;
  useClockStore.setState({ now: clock.getTime() });
  await Promise.all([
    refetchQueries(),
    reconcileReminders(services).catch((error) => logError("reconcileReminders failed", error)),
    updateWidgets(services),
  ]);
}

/**
 * The write path for user data. It resolves once the transaction has committed; what follows from
 * the change runs afterwards, and cannot delay, fail or repeat it.
 */
export async function commitChange<Result>(
  services: AppServices,
  write: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await services.database.runTransaction(write);
  void publishDataChange(services);
  return result;
}
