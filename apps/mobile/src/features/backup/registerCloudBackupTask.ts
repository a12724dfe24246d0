import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { AppServices } from "../../platform/appServices";
import { runCloudBackupIfDue } from "../../usecases/backup/cloudUpload";

const TASK_NAME = "cloud-backup";
/** Well under a day: a run that comes just before the upload is due must not postpone it by a day. */
const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** Call at the entry module's scope: the system starts the task without mounting the app. */
export function registerCloudBackupTask(services: AppServices): void {
  defineTask(TASK_NAME, async () => {
    await runCloudBackupIfDue(services);
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    services.logError("Registering the cloud backup task failed", error),
  );
}
