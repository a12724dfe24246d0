import { getDayStart } from "@meantime/domain";

import type { AppServices } from "../platform/appServices";
import { hasRecordInRange } from "../repositories/recordRepository";
import { useClockStore } from "../state/clockStore";
import { publishDataChange } from "./dataChanges";

/**
 * The minute tick. It only re-renders, unless query results have become stale: the day has changed,
 * the clock was set back, or a scheduled record has come due.
 */
export async function advanceClock(services: AppServices): Promise<void> {
  const previousTime = useClockStore.getState().now;
  const now = services.clock.getTime();
  useClockStore.setState({ now });
  const isStale =
    now < previousTime ||
    getDayStart(now) !== getDayStart(previousTime) ||
    (await hasRecordInRange(services.database, { start: previousTime + 1, end: now + 1 }));
  if (isStale) await publishDataChange(services);
}
