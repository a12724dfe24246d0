import { useServices } from "./servicesContext";
import { showWriteErrorToast } from "./toastStore";

/** Returns a function that runs a write and reports its failure in a toast. It never rejects. */
export function useWriteAction(): (write: () => Promise<unknown>) => Promise<void> {
  const { logError } = useServices();
  return async (write) => {
    try {
      await write();
    } catch (error) {
      logError("Write failed", error);
      showWriteErrorToast(error);
    }
  };
}
