import { type CloudBackupState, hasUploadFailed } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";
import { useExclusiveTask } from "../../state/useExclusiveTask";
import { useWriteAction } from "../../state/useWriteAction";
import {
  deleteCloudBackup,
  disableCloudBackup,
  enableCloudBackup,
  switchToNewCode,
} from "../../usecases/backup/cloudSettings";
import { BackupCodePanel } from "./BackupCodePanel";
import { getBackupErrorMessage } from "./backupText";
import { CloudSwitchRow } from "./CloudSwitchRow";
import { UploadFailureBanner } from "./UploadFailureBanner";

type CloudBackupCardProps = { state: CloudBackupState | null; onRestore(code: string): void };

export function CloudBackupCard({ state, onRestore }: CloudBackupCardProps): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const services = useServices();
  const runWrite = useWriteAction();
  const deletion = useExclusiveTask();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function toggleCloudBackup(): void {
    if (state?.isEnabled) setIsDialogOpen(true);
    else void runWrite(() => enableCloudBackup(services));
  }

  function keepCloudCopy(): void {
    setIsDialogOpen(false);
    void runWrite(() => disableCloudBackup(services));
  }

  function deleteCloudCopy(currentState: CloudBackupState): void {
    setIsDialogOpen(false);
    deletion.startTask(
      async () => {
        const isDeleted = (await deleteCloudBackup(services, currentState)) === "ok";
        const message = t(isDeleted ? "cloud.deleted" : "cloud.deleteConflict");
        showToast({ kind: isDeleted ? "success" : "error", message });
      },
      (error) =>
        showToast({
          kind: "error",
          message: t("cloud.deleteFailed"),
          detail: getBackupErrorMessage(error),
        }),
    );
  }

  return (
    <Card className="gap-3 p-4">
      <CloudSwitchRow state={state} disabled={deletion.isRunning} onPress={toggleCloudBackup} />
      {state && hasUploadFailed(state) && (
        <UploadFailureBanner
          uploadError={state.uploadError}
          conflictActions={[
            { label: t("restore.fromCloud"), onPress: () => onRestore(state.code) },
            {
              label: t("banner.newCode"),
              onPress: () => runWrite(() => switchToNewCode(services)),
            },
          ]}
        />
      )}
      {state && <BackupCodePanel code={state.code} />}
      {state && !state.isEnabled && (
        <Button
          label={t("cloud.deleteCopy")}
          variant="mutedDanger"
          isBusy={deletion.isRunning}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {state && isDialogOpen && (
        <Dialog
          title={t(state.isEnabled ? "cloud.offTitle" : "cloud.deleteTitle")}
          message={t(state.isEnabled ? "cloud.offMessage" : "cloud.deleteMessage")}
          onDismiss={() => setIsDialogOpen(false)}
        >
          {state.isEnabled && <Button label={t("cloud.keepCopy")} onPress={keepCloudCopy} />}
          <Button
            label={t("cloud.deleteCopy")}
            variant="mutedDanger"
            onPress={() => deleteCloudCopy(state)}
          />
          <Button
            label={t("common:actions.cancel")}
            variant="plain"
            onPress={() => setIsDialogOpen(false)}
          />
        </Dialog>
      )}
    </Card>
  );
}
