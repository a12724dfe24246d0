import { DAY_MS, type Interval } from "@meantime/domain";
import { useTranslation } from "react-i18next";

import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";

/** Formats "Today, 11:00 – 13:30". The end names its day too when it is a day or more later. */
export function useIntervalSpanFormatter(): (interval: Interval) => string {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTime } = useFormatter();
  const now = useNow();
  return ({ start, end, durationMs }) =>
    t("date.range", {
      start: formatDayAndTime(start, now),
      end: durationMs < DAY_MS ? formatTime(end) : formatDayAndTime(end, now),
    });
}
