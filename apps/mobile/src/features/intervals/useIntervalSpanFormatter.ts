import { countDaysBetween, HOUR_MS, type Interval } from "@meantime/domain";
import { useTranslation } from "react-i18next";

import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";

const MAX_OVERNIGHT_MS = 12 * HOUR_MS;

/** Formats "Today, 11:00 – 13:30". The end names its day unless that is the same day or night. */
export function useIntervalSpanFormatter(): (interval: Interval) => string {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime } = useFormatter();
  const now = useNow();
  return ({ start, end, durationMs }) => {
    const isEndDayImplied = durationMs < MAX_OVERNIGHT_MS || countDaysBetween(start, end) === 0;
    return t("date.range", {
      start: formatDayAndTime(start, now),
      end: isEndDayImplied ? formatTime(end) : formatDayAndTime(end, now),
    });
  };
}
