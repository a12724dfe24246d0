export * from "./backupError";
export * from "./backupFormat";
export * from "./cloudBackupState";
export * from "./parseBackup";
