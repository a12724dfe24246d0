import { BackupError } from "@meantime/domain";
import { useRef, useState } from "react";

import { useServices } from "../../state/servicesContext";
import { getBackupErrorMessage } from "./backupText";

type BackupTask = {
  isRunning: boolean;
  /** Ignored while a task is running. `onError` receives the translated cause. Never rejects. */
  runTask(
    task: () => Promise<void>,
    onError: (message: string, error: unknown) => void,
  ): Promise<void>;
};

export function useBackupTask(): BackupTask {
  const { logError } = useServices();
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runTask: BackupTask["runTask"] = async (task, onError) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await task().catch((error) => {
      if (!(error instanceof BackupError)) logError("Backup task failed", error);
      onError(getBackupErrorMessage(error), error);
    });
    isRunningRef.current = false;
    setIsRunning(false);
  };

  return { isRunning, runTask };
}
