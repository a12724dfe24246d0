"use no memo";

import type { Topic } from "@meantime/domain";
import { i18n } from "@meantime/i18n";
import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";

import { createAddRecordUrl } from "../../../app/links";
import { getTopicPalette } from "../../../theme/topicColors";
import { getTopicIcon } from "../../../theme/topicIcons";
import type { MyLogsContent } from "../../../usecases/widgets/widgetContent";
import { WidgetIcon } from "./WidgetIcon";
import { createLinkProps, WidgetCard, WidgetRow } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import { toHexColor, type WidgetContext } from "./widgetContext";

const COMPACT_BELOW_HEIGHT = 84;
const TWO_LINES_FROM_HEIGHT = 96;
const NARROW_BELOW_BUTTON_WIDTH = 110;

type TopicButtonProps = { context: WidgetContext; topic: Topic; fontSize: number };

function TopicButton({ context, topic, fontSize }: TopicButtonProps): ReactElement {
  const t = i18n.getFixedT(context.settings.language, "widgets");
  const palette = getTopicPalette(topic.color, context.scheme);
  const isCompact = context.height < COMPACT_BELOW_HEIGHT;
  return (
    <FlexWidget
      {...createLinkProps(createAddRecordUrl(topic.id), t("logTopic", { name: topic.name }))}
      style={{
        width: 0,
        flex: 1,
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        flexGap: isCompact ? 1 : 4,
        paddingHorizontal: 4,
        borderRadius: 16,
        backgroundColor: toHexColor(palette.tint),
      }}
    >
      <WidgetIcon icon={getTopicIcon(topic.icon)} palette={palette} size={isCompact ? 18 : 26} />
      <WidgetText
        context={context}
        text={`+\u00a0${topic.name}`}
        fontSize={fontSize}
        weight="semibold"
        color={palette.solid}
        maxLines={context.height < TWO_LINES_FROM_HEIGHT ? 1 : 2}
        isCentered
      />
    </FlexWidget>
  );
}

type MyLogsWidgetProps = { context: WidgetContext; content: MyLogsContent };

export function MyLogsWidget({ context, content: { topics } }: MyLogsWidgetProps): ReactElement {
  const spacing = context.height < COMPACT_BELOW_HEIGHT ? 6 : 8;
  const fontSize = context.width / topics.length < NARROW_BELOW_BUTTON_WIDTH ? 12 : 15;
  return (
    <WidgetCard context={context} style={{ padding: spacing }}>
      <WidgetRow
        context={context}
        style={{ width: "match_parent", height: "match_parent", flexGap: spacing }}
      >
        {topics.map((topic) => (
          <TopicButton key={topic.id} context={context} topic={topic} fontSize={fontSize} />
        ))}
      </WidgetRow>
    </WidgetCard>
  );
}
