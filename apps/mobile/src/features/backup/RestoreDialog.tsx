import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { ProgressBar } from "../../components/ProgressBar";
import type { DataCounts } from "../../repositories/backupRepository";
import { useFormatter } from "../../state/settingsStore";
import { RestoreComparison } from "./RestoreComparison";
import type { RestoreFlow } from "./useRestoreFlow";

const CONFIRMATION_KEYS = {
  file: {
    title: "restore.confirmTitle",
    message: "restore.confirmMessage",
    label: "restore.incoming",
    action: "restore.confirm",
  },
  cloud: {
    title: "restore.confirmTitle",
    message: "restore.confirmCloudMessage",
    label: "restore.incoming",
    action: "restore.confirm",
  },
  undo: {
    title: "undo.confirmTitle",
    message: "undo.confirmMessage",
    label: "undo.incoming",
    action: "undo.title",
  },
} as const;

type RestoreDialogProps = { flow: RestoreFlow; currentCounts: DataCounts };

/** Every step returns a Dialog, so one modal stays open: iOS cannot present one while closing another. */
export function RestoreDialog({ flow, currentCounts }: RestoreDialogProps): ReactElement | null {
  const { t } = useTranslation(["backup", "common"]);
  const { formatPercent } = useFormatter();
  const { step, confirmRestore, closeDialog } = flow;
  if (!step) return null;

  if (step.name === "failed") {
    return (
      <Dialog
        icon={TriangleAlert}
        title={step.title}
        message={step.message}
        onDismiss={closeDialog}
      >
        <AppText weight="medium" className="-mt-2 pb-2">
          {t("restore.unchanged")}
        </AppText>
        <Button label={t("common:actions.close")} onPress={closeDialog} />
      </Dialog>
    );
  }

  if (step.name === "confirming") {
    const keys = CONFIRMATION_KEYS[step.source];
    return (
      <Dialog title={t(keys.title)} message={t(keys.message)} onDismiss={closeDialog}>
        <RestoreComparison
          backupLabel={t(keys.label)}
          backup={step.restore.backup}
          currentCounts={currentCounts}
        />
        <Button label={t(keys.action)} variant="danger" onPress={confirmRestore} />
        <Button label={t("common:actions.cancel")} variant="muted" onPress={closeDialog} />
      </Dialog>
    );
  }

  const title = t(step.name === "checking" ? "restore.checking" : "restore.progress");
  return (
    <Dialog title={title} message={formatPercent(step.fraction)} onDismiss={closeDialog}>
      <ProgressBar label={title} fraction={step.fraction} />
    </Dialog>
  );
}
