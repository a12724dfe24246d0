import type { ReminderScheduler } from "@meantime/mobile/src/platform/reminderScheduler";

import type { FakeClock } from "./fakeClock";

export type FakeReminderScheduler = ReminderScheduler;

export function createFakeReminderScheduler(_clock: FakeClock): FakeReminderScheduler {
  return {};
}
