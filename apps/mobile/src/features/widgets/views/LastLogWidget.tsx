"use no memo";

import { i18n, joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";

import { createAddRecordUrl, createTopicUrl } from "../../../app/links";
import { COLORS } from "../../../theme/colors";
import { getTopicPalette } from "../../../theme/topicColors";
import type { LastLogContent } from "../../../usecases/widgets/widgetContent";
import { describeLastLog } from "../widgetTexts";
import { createLinkProps, WidgetCard, WidgetColumn } from "./WidgetLayout";
import { WidgetFigure, WidgetText } from "./WidgetText";
import { WidgetTopicHeader } from "./WidgetTopicHeader";
import { fitWidgetFontSize, type WidgetContext } from "./widgetContext";

const COMPACT_BELOW_HEIGHT = 150;
const HORIZONTAL_PADDING = 14;
/** What the padding, header and times take, in the regular layout. */
const FIXED_HEIGHT = 108;
const NOTE_LINE_HEIGHT = 20;
const BODY_STYLE = {
  width: "match_parent",
  height: 0,
  flex: 1,
  justifyContent: "flex-end",
} as const;

type LastLogWidgetProps = { context: WidgetContext; content: LastLogContent };

export function LastLogWidget({
  context,
  content: { topic, lastRecord },
}: LastLogWidgetProps): ReactElement {
  const t = i18n.getFixedT(context.settings.language, ["common", "statistics", "widgets"]);
  const isCompact = context.height < COMPACT_BELOW_HEIGHT;
  const contentWidth = context.width - 2 * HORIZONTAL_PADDING;
  const cardStyle = { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: isCompact ? 10 : 14 };
  const { solid } = getTopicPalette(topic.color, context.scheme);
  const header = <WidgetTopicHeader context={context} topic={topic} isCompact={isCompact} />;

  if (!lastRecord) {
    const label = joinFacts([t("noLogsYet"), t("widgets:logTopic", { name: topic.name })]);
    const addLogText = `+\u00a0${t("statistics:addLog")}`;
    return (
      <WidgetCard
        context={context}
        style={cardStyle}
        {...createLinkProps(createAddRecordUrl(topic.id), label)}
      >
        {header}
        <WidgetColumn context={context} style={BODY_STYLE}>
          <WidgetText
            context={context}
            text={t("noLogsYet")}
            fontSize={isCompact ? 13 : 15}
            maxLines={2}
          />
          <WidgetText
            context={context}
            text={addLogText}
            fontSize={fitWidgetFontSize(addLogText, contentWidth, 15)}
            weight="semibold"
            color={solid}
          />
        </WidgetColumn>
      </WidgetCard>
    );
  }

  const texts = describeLastLog(topic, lastRecord, context);
  return (
    <WidgetCard
      context={context}
      style={cardStyle}
      {...createLinkProps(createTopicUrl(topic.id), texts.spokenSummary)}
    >
      {header}
      <WidgetColumn context={context} style={BODY_STYLE}>
        {texts.figure ? (
          <WidgetFigure
            context={context}
            figure={texts.figure}
            maxWidth={contentWidth}
            maxFontSize={isCompact ? 22 : 36}
          />
        ) : (
          <WidgetText
            context={context}
            text={lastRecord.note ?? ""}
            fontSize={15}
            color={COLORS[context.scheme].text}
            maxLines={Math.max(1, Math.floor((context.height - FIXED_HEIGHT) / NOTE_LINE_HEIGHT))}
          />
        )}
        <WidgetText
          context={context}
          text={texts.timeSince}
          fontSize={fitWidgetFontSize(texts.timeSince, contentWidth, isCompact ? 13 : 15)}
          weight="semibold"
          color={solid}
        />
        <WidgetText
          context={context}
          text={texts.loggedAt}
          fontSize={fitWidgetFontSize(texts.loggedAt, contentWidth, isCompact ? 12 : 13)}
        />
      </WidgetColumn>
    </WidgetCard>
  );
}
