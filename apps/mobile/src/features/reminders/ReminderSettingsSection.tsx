export function ReminderSettingsSection(): null {
  return null;
}
