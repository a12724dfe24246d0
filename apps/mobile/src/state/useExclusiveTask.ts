import { BackupError } from "@meantime/domain";
import { useRef, useState } from "react";

import { useServices } from "./servicesContext";
import { dismissToast } from "./toastStore";

type ExclusiveTask = {
  isRunning: boolean;
  /** Ignored while a task is running. */
  startTask(task: () => Promise<void>, onError: (error: unknown) => void): void;
};

/** For long operations that the user starts: exports, restores and server requests. */
export function useExclusiveTask(): ExclusiveTask {
  const { logError } = useServices();
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const startTask: ExclusiveTask["startTask"] = async (task, onError) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    dismissToast();
    await task().catch((error) => {
      if (!(error instanceof BackupError)) logError("Task failed", error);
      onError(error);
    });
    isRunningRef.current = false;
    setIsRunning(false);
  };

  return { isRunning, startTask };
}
