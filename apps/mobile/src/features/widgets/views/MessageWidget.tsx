"use no memo";

import timer from "@lucide/icons/icons/timer";
import trash from "@lucide/icons/icons/trash";
import triangleExclamationPoint from "@lucide/icons/icons/triangle-exclamation-point";
import { i18n, joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";

import { COLORS } from "../../../theme/colors";
import type { MessageContent } from "../../../usecases/widgets/widgetContent";
import { WidgetIconDisc } from "./WidgetIcon";
import { WidgetCard, WidgetColumn, WidgetRow } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import type { WidgetContext } from "./widgetContext";

const MESSAGES = {
  notConfigured: { icon: timer, title: "appName", hint: "widgets:configureHint" },
  topicDeleted: { icon: trash, title: "widgets:topicDeleted", hint: "widgets:configureHint" },
  loadFailed: {
    icon: triangleExclamationPoint,
    title: "errors.loadTitle",
    hint: "errors.loadMessage",
  },
} as const;

/** The icon is above the text in a tall widget, beside it in a wide one, and otherwise omitted. */
const TALL_FROM_HEIGHT = 150;
const MIN_ROW_SIZE = { width: 230, height: 80 };

type MessageWidgetProps = { context: WidgetContext; content: MessageContent };

export function MessageWidget({ context, content }: MessageWidgetProps): ReactElement {
  const t = i18n.getFixedT(context.settings.language, ["common", "widgets"]);
  const { text, accent, accentSurface } = COLORS[context.scheme];
  const message = MESSAGES[content.reason];
  const title = t(message.title);
  const hint = t(message.hint);
  const isTall = context.height >= TALL_FROM_HEIGHT;
  const isRow =
    !isTall && context.width >= MIN_ROW_SIZE.width && context.height >= MIN_ROW_SIZE.height;
  const disc = (
    <WidgetIconDisc
      icon={message.icon}
      palette={{ solid: accent, tint: accentSurface }}
      size={36}
    />
  );
  const texts = (
    <WidgetColumn
      context={context}
      style={isRow ? { width: 0, flex: 1 } : { alignItems: "center" }}
    >
      <WidgetText
        context={context}
        text={title}
        fontSize={14}
        weight="semibold"
        color={text}
        maxLines={2}
        isCentered={!isRow}
      />
      <WidgetText context={context} text={hint} fontSize={12} maxLines={3} isCentered={!isRow} />
    </WidgetColumn>
  );

  return (
    <WidgetCard
      context={context}
      clickAction="OPEN_APP"
      accessibilityLabel={joinFacts([title, hint])}
      style={{ paddingHorizontal: 12, alignItems: "center", justifyContent: "center", flexGap: 8 }}
    >
      {isTall && disc}
      {isRow ? (
        <WidgetRow
          context={context}
          style={{ width: "match_parent", alignItems: "center", flexGap: 10 }}
        >
          {disc}
          {texts}
        </WidgetRow>
      ) : (
        texts
      )}
    </WidgetCard>
  );
}
