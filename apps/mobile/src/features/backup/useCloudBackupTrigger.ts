import { useServices } from "../../state/servicesContext";
import { useForeground } from "../../state/useForeground";
import { runCloudBackupIfDue } from "../../usecases/backup/cloudUpload";

export function useCloudBackupTrigger(): void {
  const services = useServices();
  useForeground(() => void runCloudBackupIfDue(services));
}
