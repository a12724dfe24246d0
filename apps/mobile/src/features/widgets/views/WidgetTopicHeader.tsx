"use no memo";

import type { Topic } from "@meantime/domain";
import type { ReactElement, ReactNode } from "react";
import { FlexWidget, SvgWidget } from "react-native-android-widget";

import { COLORS } from "../../../theme/colors";
import { getTopicPalette } from "../../../theme/topicColors";
import { createTopicIconSvg } from "../../../theme/topicIcons";
import { WidgetColumn, WidgetRow } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import { toHexColor, type WidgetContext } from "./widgetContext";

/** AndroidSVG takes the size of the markup as pixels; the view then scales the picture to fit. */
const SVG_SIZE = 96;

type WidgetTopicIconProps = { context: WidgetContext; topic: Topic; size: number };

export function WidgetTopicIcon({ context, topic, size }: WidgetTopicIconProps): ReactElement {
  const { solid } = getTopicPalette(topic.color, context.scheme);
  return (
    <SvgWidget
      svg={createTopicIconSvg(topic.icon, solid, SVG_SIZE)}
      style={{ width: size, height: size }}
    />
  );
}

type WidgetTopicHeaderProps = {
  context: WidgetContext;
  topic: Topic;
  isCompact: boolean;
  caption?: string;
  trailing?: ReactNode;
};

export function WidgetTopicHeader({
  context,
  topic,
  isCompact,
  caption,
  trailing,
}: WidgetTopicHeaderProps): ReactElement {
  const discSize = isCompact ? 22 : 32;
  return (
    <WidgetRow
      context={context}
      style={{ width: "match_parent", alignItems: "center", flexGap: isCompact ? 6 : 8 }}
    >
      <FlexWidget
        style={{
          width: discSize,
          height: discSize,
          borderRadius: discSize / 2,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: toHexColor(getTopicPalette(topic.color, context.scheme).tint),
        }}
      >
        <WidgetTopicIcon context={context} topic={topic} size={isCompact ? 14 : 18} />
      </FlexWidget>
      <WidgetColumn context={context} style={{ width: 0, flex: 1 }}>
        <WidgetText
          context={context}
          text={topic.name}
          fontSize={isCompact ? 13 : 15}
          maxLines={isCompact || caption !== undefined ? 1 : 2}
          weight="semibold"
          color={COLORS[context.scheme].text}
        />
        {caption !== undefined && <WidgetText context={context} text={caption} fontSize={12} />}
      </WidgetColumn>
      {trailing}
    </WidgetRow>
  );
}
