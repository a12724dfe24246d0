import {
  createMatchExcerpt,
  isScheduled,
  type MatchExcerpt,
  type SearchQuery,
  type Topic,
} from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { AppText } from "../../components/AppText";
import { ROW_CLASSES } from "../../components/rows/RowLabel";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import type { FontWeight, TextVariant } from "../../theme/typography";
import type { RecordMatch } from "../../usecases/search";

type ExcerptTextProps = { excerpt: MatchExcerpt; variant: TextVariant; weight?: FontWeight };

/** The match keeps the font of its surroundings: a change of font would break joined scripts. */
function ExcerptText({ excerpt, ...fontProps }: ExcerptTextProps): ReactElement {
  return (
    <AppText {...fontProps} numberOfLines={4}>
      {excerpt.prefix}
      <AppText {...fontProps} tone="accent" className="bg-accentSurface">
        {excerpt.match}
      </AppText>
      {excerpt.suffix}
    </AppText>
  );
}

type ResultRowProps = { label: string; topic: Topic; recordId?: string; children: ReactNode };

function ResultRow({ label, topic, recordId, children }: ResultRowProps): ReactElement {
  const navigation = useNavigation();

  function openResult(): void {
    Keyboard.dismiss();
    navigation.navigate("TopicDetail", { topicId: topic.id, recordId });
  }

  return (
    <Touchable aria-label={label} onPress={openResult} className={ROW_CLASSES}>
      <TopicIcon topic={topic} size={36} />
      <View className="flex-1 gap-0.5">{children}</View>
    </Touchable>
  );
}

export function TopicResultRow({
  topic,
  query,
}: {
  topic: Topic;
  query: SearchQuery;
}): ReactElement {
  const excerpt = createMatchExcerpt(topic.name, query.foldedText);
  return (
    <ResultRow label={topic.name} topic={topic}>
      <ExcerptText excerpt={excerpt} variant="body" weight="medium" />
    </ResultRow>
  );
}

export function RecordResultRow({
  record,
  topic,
  query,
}: RecordMatch & { query: SearchQuery }): ReactElement {
  const { t } = useTranslation("records");
  const formatter = useFormatter();
  const now = useNow();
  const { value, note } = record;
  const valueText = value === null ? null : formatter.formatValue(topic, value);
  const caption = joinFacts([
    topic.name,
    formatter.formatDayAndTime(record.loggedAt, now),
    isScheduled(record, now) && t("timeline.scheduled"),
  ]);

  return (
    <ResultRow label={joinFacts([valueText, note, caption])} topic={topic} recordId={record.id}>
      {valueText !== null && (
        <ExcerptText
          excerpt={
            value === query.value
              ? { prefix: "", match: valueText, suffix: "" }
              : { prefix: valueText, match: "", suffix: "" }
          }
          variant="body"
          weight="semibold"
        />
      )}
      {note !== null && (
        <ExcerptText excerpt={createMatchExcerpt(note, query.foldedText)} variant="label" />
      )}
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </ResultRow>
  );
}
