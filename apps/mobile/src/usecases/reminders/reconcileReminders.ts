import type { AppServices } from "../../platform/appServices";

export async function reconcileReminders(_services: AppServices): Promise<void> {}
