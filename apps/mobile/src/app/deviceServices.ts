import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { createDatabase } from "../db/database";
import { updateDeviceWidgets } from "../features/widgets/registerWidgets";
import type { AppServices } from "../platform/appServices";
import { createAxiosBackupClient } from "../platform/axiosBackupClient";
import { expoDevice } from "../platform/expoDevice";
import { expoFileService } from "../platform/expoFileService";
import { expoPdfPrinter } from "../platform/expoPdfPrinter";
import { createExpoReminderScheduler } from "../platform/expoReminderScheduler";
import { openExpoSqlite } from "../platform/expoSqlite";

const DEVELOPMENT_SERVER_PORT = 8787;

/** The configured address or, in a development build, the computer that runs Metro. */
function getBackupServerUrl(): string | null {
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0];
  const developmentUrl = metroHost ? `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}` : null;
  return process.env.EXPO_PUBLIC_BACKUP_SERVER_URL || developmentUrl;
}

export function createDeviceServices(): AppServices {
  const services: AppServices = {
    database: createDatabase(() => openExpoSqlite("meantime.db")),
    keyValueStorage: AsyncStorage,
    clock: { getTime: () => Date.now() },
    device: expoDevice,
    reminderScheduler: createExpoReminderScheduler(),
    backupClient: createAxiosBackupClient(getBackupServerUrl()),
    files: expoFileService,
    pdfPrinter: expoPdfPrinter,
    widgetUpdater: { updateWidgets: () => updateDeviceWidgets(services) },
    logError: (message, error) => console.error(message, error),
  };
  return services;
}
