import { useServices } from "./servicesContext";
import { showToast } from "./toastStore";

/** Returns a function that calls on the system, and shows `failureMessage` when that fails. */
export function useSystemAction(failureMessage: string): (action: () => Promise<unknown>) => void {
  const { logError } = useServices();
  return (action) => {
    action().catch((error) => {
      logError("System action failed", error);
      showToast({ kind: "error", message: failureMessage });
    });
  };
}
