import { describe, expect, it } from "vitest";

import { HOUR_MS, MINUTE_MS } from "./periods";
import {
  getOverdueDuration,
  getReminderDueAt,
  getReminderProgress,
  limitUpcomingReminders,
} from "./reminders";

const topic = { reminderEnabled: true, reminderMinutes: 360 };

describe("getReminderDueAt", () => {
  it("counts elapsed time across a clock change", () => {
    const dueAt = getReminderDueAt(topic, Date.parse("2027-03-27T22:00+01:00"));

    expect(dueAt).toBe(Date.parse("2027-03-28T05:00+02:00"));
  });

  it("is null without a record", () => {
    expect(getReminderDueAt(topic, null)).toBeNull();
  });

  it("is null when the reminder is disabled", () => {
    expect(getReminderDueAt({ ...topic, reminderEnabled: false }, 0)).toBeNull();
  });
});

describe("getOverdueDuration", () => {
  it("is null until a full minute after the due time", () => {
    expect(getOverdueDuration(0, MINUTE_MS - 1)).toBeNull();
  });

  it("is the elapsed time from a full minute on", () => {
    expect(getOverdueDuration(0, MINUTE_MS)).toBe(60_000);
  });
});

describe("getReminderProgress", () => {
  it.each([
    [7, 0],
    [8, 0],
    [11, 0.5],
    [14, 1],
    [20, 1],
  ])("at hour %d is %d for an interval from hour 8 to hour 14", (hour, expectedProgress) => {
    expect(getReminderProgress(topic, 14 * HOUR_MS, hour * HOUR_MS)).toBe(expectedProgress);
  });
});

describe("limitUpcomingReminders", () => {
  it("does not count due reminders towards the limit", () => {
    const reminders = [50, 10, 40, 20, 30].map((fireAt) => ({ fireAt }));

    const limitedReminders = limitUpcomingReminders(reminders, 2, 20);

    expect(limitedReminders.map(({ fireAt }) => fireAt)).toEqual([10, 20, 30, 40]);
  });
});
