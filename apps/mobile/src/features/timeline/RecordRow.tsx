import { isScheduled, type TimelineRecord, type Topic } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import { useNavigation } from "@react-navigation/native";
import Timer from "lucide-react-native/icons/timer";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardSlice } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { ValueText } from "../../components/ValueText";
import { useClockStore, useNow } from "../../state/clockStore";
import { useFormatter, useSettings } from "../../state/settingsStore";
import { useColors, useTopicPalette } from "../../theme/useTheme";

type RecordRowProps = {
  record: TimelineRecord;
  topic: Topic;
  /** Whether the record is the first or the last row of its day's card. */
  isFirst: boolean;
  isLast: boolean;
  isHighlighted: boolean;
  showsTopicName: boolean;
};

type RailProps = { color: string; isFirst: boolean; isHollow: boolean; hasTail: boolean };

function Rail({ color, isFirst, isHollow, hasTail }: RailProps): ReactElement {
  return (
    <View className="w-7 items-center">
      <View className={`w-0.5 ${isFirst ? "h-[22px]" : "h-3 bg-border"}`} />
      <View
        className="size-2.5 rounded-full border-2"
        style={{ borderColor: color, backgroundColor: isHollow ? "transparent" : color }}
      />
      {hasTail && <View className="w-0.5 grow bg-border" />}
    </View>
  );
}

/** The day's header can be far above a record that the timeline opens at. */
function DayLabel({ time }: { time: number }): ReactElement {
  return (
    <AppText variant="caption" weight="semibold" tone="accent">
      {useFormatter().formatDay(time, useNow())}
    </AppText>
  );
}

export const RecordRow = memo(function RecordRow({
  record,
  topic,
  isFirst,
  isLast,
  isHighlighted,
  showsTopicName,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation("records");
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { hour24 } = useSettings();
  const { textSecondary } = useColors();
  const { solid, tint } = useTopicPalette(topic.color);
  const isFuture = useClockStore(({ now }) => isScheduled(record, now));
  const { value, note, loggedAt, previousLoggedAt } = record;
  const gapMs = previousLoggedAt === null ? null : loggedAt - previousLoggedAt;
  const time = formatter.formatTime(loggedAt);
  const topPadding = isFirst ? "pt-4" : "pt-1.5";

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={joinFacts([
          showsTopicName && topic.name,
          time,
          value !== null && formatter.formatValue(topic, value),
          note,
          isFuture && t("timeline.scheduled"),
          gapMs !== null && t("timeline.gap", { duration: formatter.formatSpokenDuration(gapMs) }),
        ])}
        aria-selected={isHighlighted}
        accessibilityHint={t("timeline.editHint")}
        onPress={() =>
          navigation.navigate("RecordEditor", { topicId: topic.id, recordId: record.id })
        }
        className={`min-h-11 flex-row px-4 ${isLast ? "pb-3" : ""} ${isHighlighted ? "bg-accentSurface" : ""}`}
      >
        <AppText
          variant="cell"
          tone="secondary"
          className={`mt-px ${topPadding} ${hour24 ? "min-w-11" : "min-w-[68px]"}`}
        >
          {time}
        </AppText>
        <Rail
          color={solid}
          isFirst={isFirst}
          isHollow={isFuture}
          hasTail={!isLast || gapMs !== null}
        />
        <View className={`flex-1 items-start gap-0.5 pb-1.5 ${topPadding}`}>
          {isHighlighted && !isFirst && <DayLabel time={loggedAt} />}
          <View className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
            {showsTopicName && (
              <AppText variant="label" weight="semibold" color={solid} className="max-w-full">
                {topic.name}
              </AppText>
            )}
            {value !== null && (
              <ValueText
                variant="body"
                number={formatter.formatNumber(value)}
                unit={formatter.formatUnit(topic, value)}
              />
            )}
          </View>
          {note !== null && (
            <AppText
              variant="label"
              numberOfLines={isHighlighted ? undefined : 6}
              className="max-w-full"
            >
              {note}
            </AppText>
          )}
          <View className="flex-row flex-wrap items-center gap-x-2">
            {gapMs !== null && (
              <View className="shrink flex-row items-center gap-1">
                <Icon icon={Timer} size={14} color={textSecondary} />
                <AppText variant="caption" tone="secondary" className="shrink">
                  {formatter.formatDuration(gapMs)}
                </AppText>
              </View>
            )}
            {isFuture && (
              <View className="rounded-full px-2 py-0.5" style={{ backgroundColor: tint }}>
                <AppText variant="caption" weight="medium" color={solid}>
                  {t("timeline.scheduled")}
                </AppText>
              </View>
            )}
          </View>
        </View>
      </Touchable>
    </CardSlice>
  );
});
