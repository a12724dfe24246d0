import type { AppServices } from "../../platform/appServices";

export function registerCloudBackupTask(_services: AppServices): void {}
