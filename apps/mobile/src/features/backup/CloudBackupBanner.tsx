export function CloudBackupBanner(): null {
  return null;
}
