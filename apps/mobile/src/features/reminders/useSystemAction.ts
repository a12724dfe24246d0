import { useTranslation } from "react-i18next";

import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";

/** Returns a function that opens a system prompt or page and reports its failure in a toast. */
export function useSystemAction(): (action: () => Promise<unknown>) => void {
  const { t } = useTranslation("reminders");
  const { logError } = useServices();
  return (action) => {
    action().catch((error) => {
      logError("Opening a system prompt or page failed", error);
      showToast({ kind: "error", message: t("systemError") });
    });
  };
}
