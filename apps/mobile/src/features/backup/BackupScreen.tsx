import CloudDownload from "lucide-react-native/icons/cloud-download";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { countData } from "../../repositories/backupRepository";
import { readCloudState } from "../../repositories/cloudBackupRepository";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { findUndoableRestorePoint } from "../../usecases/backup/restorePoints";
import { ExportSection } from "../reports/ExportSection";
import { CloudBackupCard } from "./CloudBackupCard";
import { CloudRestoreSheet } from "./CloudRestoreSheet";
import { RestoreDialog } from "./RestoreDialog";
import { SaveBackupRow } from "./SaveBackupRow";
import { useRestoreFlow } from "./useRestoreFlow";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation(["backup", "settings"]);
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const flow = useRestoreFlow();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  // Queued together, so that the switch does not wait for the upload that it starts.
  const overviewQuery = useDatabaseQuery(["backupOverview"], (executor, time) =>
    Promise.all([
      readCloudState(executor),
      countData(executor),
      findUndoableRestorePoint(executor, time),
    ]),
  );

  return (
    <Screen header={<ScreenHeader title={t("settings:backup")} />}>
      <QueryView query={overviewQuery}>
        {([cloudState, counts, restorePoint]) => (
          <>
            <ScreenScrollView>
              <CloudBackupCard state={cloudState} onRestore={flow.startCloudRestore} />
              <SectionHeader title={t("section")} />
              <RowGroup>
                <SaveBackupRow counts={counts} />
                <LinkRow
                  icon={FolderOpen}
                  label={t("restore.fromFile")}
                  onPress={flow.startFileRestore}
                />
                <LinkRow
                  icon={CloudDownload}
                  label={t("restore.fromCloud")}
                  onPress={() => setIsCodeSheetOpen(true)}
                />
                {restorePoint && (
                  <LinkRow
                    icon={Undo2}
                    label={t("undo.title")}
                    hint={t("undo.hint", { time: formatDayAndTime(restorePoint.createdAt, now) })}
                    onPress={() => flow.startUndoRestore(restorePoint.id)}
                  />
                )}
              </RowGroup>
              <ExportSection />
            </ScreenScrollView>
            <RestoreDialog flow={flow} currentCounts={counts} />
          </>
        )}
      </QueryView>
      {isCodeSheetOpen && (
        <CloudRestoreSheet
          onFound={(restore) => {
            setIsCodeSheetOpen(false);
            flow.requestCloudConfirmation(restore);
          }}
          onClose={() => setIsCodeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
