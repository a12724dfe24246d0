import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { isStorageFullError } from "../../db/storageErrors";
import type { FileContent } from "../../platform/fileService";
import { useServices } from "../../state/servicesContext";
import { dismissToast, showToast } from "../../state/toastStore";
import type { ProgressListener } from "../../usecases/progress";
import {
  MAX_SPREADSHEET_RECORDS,
  SpreadsheetLimitError,
} from "../../usecases/reports/spreadsheet/createSpreadsheet";

type FileExport = {
  /** 0–1 while the file is being created, otherwise null. */
  progress: number | null;
  /** Creates a file and shares it. Ignored while one is in progress. Never rejects. */
  exportFile(createFile: (onProgress: ProgressListener) => Promise<FileContent>): Promise<void>;
};

/** Callers show the progress inline: on iOS, closing a dialog would close the share sheet too. */
export function useFileExport(): FileExport {
  const { t } = useTranslation(["reports", "common"]);
  const { files, logError } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  function getErrorDetail(error: unknown): string {
    if (error instanceof SpreadsheetLimitError) {
      return t("export.tooManyLogs", { limit: MAX_SPREADSHEET_RECORDS });
    }
    return isStorageFullError(error) ? t("common:errors.storageFull") : t("export.failedDetail");
  }

  const exportFile: FileExport["exportFile"] = async (createFile) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    dismissToast();
    setProgress(0);
    try {
      const file = await createFile(setProgress).finally(() => setProgress(null));
      await files.shareFile(file);
    } catch (error) {
      logError("Export failed", error);
      showToast({ kind: "error", message: t("export.failed"), detail: getErrorDetail(error) });
    } finally {
      isRunningRef.current = false;
    }
  };

  return { progress, exportFile };
}
