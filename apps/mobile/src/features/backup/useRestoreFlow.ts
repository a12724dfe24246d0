import { i18n } from "@meantime/i18n";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";
import { useExclusiveTask } from "../../state/useExclusiveTask";
import { prepareCloudRestore } from "../../usecases/backup/cloudRestore";
import { prepareFileRestore } from "../../usecases/backup/fileBackup";
import { type PreparedRestore, prepareUndoRestore } from "../../usecases/backup/restoreBackup";
import type { ProgressListener } from "../../usecases/progress";
import { getBackupErrorMessage, getCheckErrorTitle } from "./backupText";

type RestoreSource = "file" | "cloud" | "undo";

export type RestoreStep =
  | { name: "checking" | "restoring"; fraction: number }
  | { name: "confirming"; source: RestoreSource; restore: PreparedRestore }
  | { name: "failed"; title: string; message: string };

export type RestoreFlow = {
  step: RestoreStep | null;
  startFileRestore(): void;
  startCloudRestore(code: string): void;
  startUndoRestore(restorePointId: number): void;
  /** Continues with a cloud backup that has been downloaded already. */
  requestCloudConfirmation(restore: PreparedRestore): void;
  confirmRestore(): void;
  /** Has no effect while a backup is being checked or restored. */
  closeDialog(): void;
};

/** The steps that a file, a cloud backup and Undo restore share: check, confirm, replace. */
export function useRestoreFlow(): RestoreFlow {
  const { t } = useTranslation("backup");
  const services = useServices();
  const { isRunning, startTask } = useExclusiveTask();
  const [step, setStep] = useState<RestoreStep | null>(null);

  async function checkBackup(
    source: RestoreSource,
    prepareRestore: (onProgress: ProgressListener) => Promise<PreparedRestore>,
  ): Promise<void> {
    setStep({ name: "checking", fraction: 0 });
    const restore = await prepareRestore((fraction) => setStep({ name: "checking", fraction }));
    setStep({ name: "confirming", source, restore });
  }

  async function checkPickedFile(): Promise<void> {
    const file = await services.files.pickFile();
    if (!file) return;
    await checkBackup("file", (onProgress) => prepareFileRestore(services, file, onProgress));
  }

  function showFailure(title: string, error: unknown): void {
    setStep({ name: "failed", title, message: getBackupErrorMessage(error) });
  }

  function runCheck(check: () => Promise<void>): void {
    startTask(check, (error) => showFailure(getCheckErrorTitle(error), error));
  }

  async function commitRestore(source: RestoreSource, restore: PreparedRestore): Promise<void> {
    setStep({ name: "restoring", fraction: 0 });
    await restore.commitRestore((fraction) => setStep({ name: "restoring", fraction }));
    setStep(null);
    // Not `t`, which is bound to the language from before the restore.
    const message = i18n.t(source === "undo" ? "undo.done" : "restore.done", { ns: "backup" });
    showToast({ kind: "success", message });
  }

  return {
    step,
    startFileRestore: () => runCheck(checkPickedFile),
    startCloudRestore: (code) =>
      runCheck(() =>
        checkBackup("cloud", (onProgress) => prepareCloudRestore(services, code, onProgress)),
      ),
    startUndoRestore: (id) =>
      runCheck(() =>
        checkBackup("undo", (onProgress) => prepareUndoRestore(services, id, onProgress)),
      ),
    requestCloudConfirmation: (restore) =>
      setStep({ name: "confirming", source: "cloud", restore }),
    confirmRestore() {
      if (step?.name !== "confirming") return;
      startTask(
        () => commitRestore(step.source, step.restore),
        (error) => showFailure(t("restore.failed"), error),
      );
    },
    closeDialog() {
      if (!isRunning) setStep(null);
    },
  };
}
