export function ReminderLifecycle(): null {
  return null;
}
