import { isScheduled, MINUTE_MS, type Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../components/Chip";
import { ChipRow } from "../../components/ChipRow";
import { useNow } from "../../state/clockStore";
import { useServices } from "../../state/servicesContext";
import { useFormatter } from "../../state/settingsStore";
import { useTopicPalette } from "../../theme/useTheme";

const OFFSETS_MS = [5, 15, 60].map((minutes) => minutes * MINUTE_MS);

type TimeChipsProps = {
  topic: Topic;
  /** Null means now. */
  value: number | null;
  onChange(time: number): void;
  onOpenPicker(): void;
};

/** The record's time, and chips that each move it earlier. */
export function TimeChips({ topic, value, onChange, onOpenPicker }: TimeChipsProps): ReactElement {
  const { t } = useTranslation("records");
  const { clock } = useServices();
  const formatter = useFormatter();
  const now = useNow();
  const isFuture = value !== null && isScheduled({ loggedAt: value }, now);
  const time = joinFacts([
    formatter.formatDayAndTime(value ?? now, now),
    isFuture && t("timeline.scheduled"),
  ]);
  function moveEarlier(offsetMs: number): void {
    // Seconds that the chip does not show would make an interval look a minute short.
    const minuteStart = Math.floor((value ?? clock.getTime()) / MINUTE_MS) * MINUTE_MS;
    onChange(minuteStart - offsetMs);
  }

  return (
    <ChipRow>
      <Chip
        icon={Clock}
        label={time}
        accessibilityLabel={t("editor.changeTime", { time })}
        palette={useTopicPalette(topic.color)}
        onPress={onOpenPicker}
      />
      {OFFSETS_MS.map((offsetMs) => (
        <Chip
          key={offsetMs}
          variant="muted"
          label={t("editor.offset", { duration: formatter.formatDuration(offsetMs) })}
          accessibilityLabel={t("editor.earlier", {
            duration: formatter.formatSpokenDuration(offsetMs),
          })}
          onPress={() => moveEarlier(offsetMs)}
        />
      ))}
    </ChipRow>
  );
}
