import Save from "lucide-react-native/icons/save";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../components/ProgressBar";
import { LinkRow } from "../../components/rows/LinkRow";
import type { DataCounts } from "../../repositories/backupRepository";
import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";
import { createBackupFile } from "../../usecases/backup/fileBackup";
import { formatDataCounts } from "./backupText";
import { useBackupTask } from "./useBackupTask";

/** Progress is shown in the row: on iOS, closing a dialog would close the share sheet with it. */
export function SaveBackupRow({ counts }: { counts: DataCounts }): ReactElement {
  const { t } = useTranslation("backup");
  const services = useServices();
  const { isRunning, runTask } = useBackupTask();
  const [fraction, setFraction] = useState<number | null>(null);

  async function saveBackup(): Promise<void> {
    setFraction(0);
    const file = await createBackupFile(services, setFraction).finally(() => setFraction(null));
    await services.files.shareFile(file);
  }

  return (
    <>
      <LinkRow
        icon={Save}
        label={t("save.title")}
        hint={fraction === null ? formatDataCounts(counts) : t("save.progress")}
        isBusy={isRunning}
        onPress={() =>
          runTask(saveBackup, (detail) =>
            showToast({ kind: "error", message: t("save.failed"), detail }),
          )
        }
      />
      {fraction !== null && (
        <View className="pb-3">
          <ProgressBar label={t("save.progress")} fraction={fraction} />
        </View>
      )}
    </>
  );
}
