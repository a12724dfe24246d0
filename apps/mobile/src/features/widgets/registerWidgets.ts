import type { AppServices } from "../../platform/appServices";

export function registerWidgets(_services: AppServices): void {}

export async function updateDeviceWidgets(_services: AppServices): Promise<void> {}
