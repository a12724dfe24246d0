export function useCloudBackupTrigger(): void {}
