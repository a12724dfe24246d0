"use no memo";

import { i18n } from "@meantime/i18n";
import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";

import { createTopicUrl } from "../../../app/links";
import type { WeeklyContent } from "../../../usecases/widgets/widgetContent";
import { describeWeek } from "../widgetTexts";
import { WeeklyChart } from "./WeeklyChart";
import { createLinkProps, WidgetCard } from "./WidgetLayout";
import { WidgetFigure, WidgetText } from "./WidgetText";
import { WidgetTopicHeader } from "./WidgetTopicHeader";
import type { WidgetContext } from "./widgetContext";

const COMPACT_BELOW_HEIGHT = 150;
const HORIZONTAL_PADDING = 14;

type WeeklyWidgetProps = { context: WidgetContext; content: WeeklyContent };

export function WeeklyWidget({ context, content }: WeeklyWidgetProps): ReactElement {
  const t = i18n.getFixedT(context.settings.language, "widgets");
  const { dayRange, figure, dayLabels, spokenSummary } = describeWeek(content, context);
  const isCompact = context.height < COMPACT_BELOW_HEIGHT;
  const contentWidth = context.width - 2 * HORIZONTAL_PADDING;
  return (
    <WidgetCard
      context={context}
      style={{
        paddingHorizontal: HORIZONTAL_PADDING,
        paddingVertical: isCompact ? 8 : 12,
        flexGap: isCompact ? 0 : 6,
      }}
      {...createLinkProps(createTopicUrl(content.topic.id), spokenSummary)}
    >
      <WidgetTopicHeader
        context={context}
        topic={content.topic}
        isCompact={isCompact}
        caption={dayRange}
        trailing={
          figure && (
            <WidgetFigure
              context={context}
              figure={figure}
              maxWidth={contentWidth * 0.45}
              maxFontSize={isCompact ? 18 : 22}
            />
          )
        }
      />
      {content.week.recordCount === 0 && (
        <FlexWidget
          style={{
            width: "match_parent",
            height: 0,
            flex: 1,
            alignItems: "center",
            justifyContent: "flex-end",
          }}
        >
          <WidgetText context={context} text={t("noLogsThisWeek")} fontSize={15} />
        </FlexWidget>
      )}
      <WeeklyChart context={context} content={content} dayLabels={dayLabels} width={contentWidth} />
    </WidgetCard>
  );
}
