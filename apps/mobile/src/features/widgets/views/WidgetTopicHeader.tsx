"use no memo";

import type { Topic } from "@meantime/domain";
import type { ReactElement, ReactNode } from "react";

import { COLORS } from "../../../theme/colors";
import { getTopicPalette } from "../../../theme/topicColors";
import { getTopicIcon } from "../../../theme/topicIcons";
import { WidgetIconDisc } from "./WidgetIcon";
import { WidgetColumn, WidgetRow } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import type { WidgetContext } from "./widgetContext";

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
  return (
    <WidgetRow
      context={context}
      style={{ width: "match_parent", alignItems: "center", flexGap: isCompact ? 6 : 8 }}
    >
      <WidgetIconDisc
        icon={getTopicIcon(topic.icon)}
        palette={getTopicPalette(topic.color, context.scheme)}
        size={isCompact ? 22 : 32}
      />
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
