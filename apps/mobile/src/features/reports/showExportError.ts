import { i18n } from "@meantime/i18n";

import { isStorageFullError } from "../../db/storageErrors";
import { showToast } from "../../state/toastStore";
import {
  MAX_SPREADSHEET_RECORDS,
  SpreadsheetLimitError,
} from "../../usecases/reports/spreadsheet/createSpreadsheet";

function getErrorDetail(error: unknown): string {
  if (error instanceof SpreadsheetLimitError) {
    return i18n.t("reports:export.tooManyLogs", { limit: MAX_SPREADSHEET_RECORDS });
  }
  return i18n.t(isStorageFullError(error) ? "errors.storageFull" : "reports:export.failedDetail");
}

export function showExportError(error: unknown): void {
  const message = i18n.t("reports:export.failed");
  showToast({ kind: "error", message, detail: getErrorDetail(error) });
}
