import { joinFacts } from "@meantime/i18n";
import Save from "lucide-react-native/icons/save";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow } from "../../components/rows/LinkRow";
import type { DataCounts } from "../../repositories/backupRepository";
import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";
import { useFileExport } from "../../state/useFileExport";
import { createBackupFile } from "../../usecases/backup/fileBackup";
import { getBackupErrorMessage } from "./backupText";

export function SaveBackupRow({ counts }: { counts: DataCounts }): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const services = useServices();
  const { progress, exportFile } = useFileExport((error) =>
    showToast({ kind: "error", message: t("save.failed"), detail: getBackupErrorMessage(error) }),
  );
  const contents = joinFacts([
    t("common:topicCount", { count: counts.topicCount }),
    t("common:logCount", { count: counts.recordCount }),
  ]);

  return (
    <LinkRow
      icon={Save}
      label={t("save.title")}
      hint={progress === null ? contents : t("save.progress")}
      progress={progress}
      onPress={() => exportFile((onProgress) => createBackupFile(services, onProgress))}
    />
  );
}
