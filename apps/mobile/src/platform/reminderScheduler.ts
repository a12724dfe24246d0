export type ReminderScheduler = Record<never, never>;
