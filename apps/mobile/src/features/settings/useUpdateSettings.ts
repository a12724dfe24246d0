import type { Settings } from "@meantime/domain";

import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import { updateSettings } from "../../usecases/updateSettings";

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const services = useServices();
  const runWrite = useWriteAction();
  return (changes) => runWrite(() => updateSettings(services, changes));
}
