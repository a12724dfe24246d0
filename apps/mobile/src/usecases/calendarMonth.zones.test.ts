import { buildRecord, buildTopic, parseLocalTime } from "@meantime/dev/builders";
import { createNodeServices } from "@meantime/dev/nodeServices";
import { getPeriodRange } from "@meantime/domain";
import { expect, it } from "vitest";

import { loadCalendarMonth } from "./calendarMonth";

async function loadMarch(times, now) {
  const records = times.map((time) => buildRecord(time));
  const { database, clock } = await createNodeServices({ topics: [buildTopic()], records, now });
  const month = getPeriodRange("month", parseLocalTime("2027-03-15 12:00"), "mon");
  const days = await loadCalendarMonth(database, "water", month, clock.getTime());
  return Object.fromEntries([...days].map(([start, day]) => [new Date(start).getDate(), day]));
}

it("counts records by local day across a clock change, within the month only", async () => {
  const days = await loadMarch(
    ["02-28 23:59", "03-28 01:00", "03-28 23:59", "03-29 00:00", "04-01 00:00"].map(
      (time) => `2027-${time}`,
    ),
    "2027-05-01 12:00",
  );

  expect(days).toEqual({
    28: { recordCount: 2, isOnlyScheduled: false },
    29: { recordCount: 1, isOnlyScheduled: false },
  });
});

it("counts scheduled records and marks a day that has no others", async () => {
  const times = ["2027-03-10 08:00", "2027-03-10 18:00", "2027-03-11 08:00"];

  expect(await loadMarch(times, "2027-03-10 12:00")).toEqual({
    10: { recordCount: 2, isOnlyScheduled: false },
    11: { recordCount: 1, isOnlyScheduled: true },
  });
});
