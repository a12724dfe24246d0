import { SSF } from "@e965/xlsx";
import { parseLocalTime } from "@meantime/dev/builders";
import { expect, it } from "vitest";

import { createDateTimeCell } from "./cells";

it.each([
  "2027-01-14 00:00:00",
  "2027-03-14 03:00:00",
  "2027-03-28 04:00:00",
  "2027-07-01 23:59:59",
  "2027-10-31 02:45:00",
  "1965-06-01 08:00:00",
])("a date cell holds the wall-clock time %s", (localTime) => {
  const cell = createDateTimeCell(parseLocalTime(localTime), "yyyy-mm-dd hh:mm:ss");

  expect(SSF.format(cell.z, cell.v)).toBe(localTime);
});
