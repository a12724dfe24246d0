"use no memo";

import { i18n, joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";

import { COLORS } from "../../../theme/colors";
import type { MessageContent } from "../../../usecases/widgets/widgetContent";
import { WidgetCard } from "./WidgetLayout";
import { WidgetText } from "./WidgetText";
import type { WidgetContext } from "./widgetContext";

const MESSAGE_KEYS = {
  notConfigured: { title: "appName", hint: "widgets:configureHint" },
  topicDeleted: { title: "widgets:topicDeleted", hint: "widgets:configureHint" },
  loadFailed: { title: "errors.loadTitle", hint: "errors.loadMessage" },
} as const;

type MessageWidgetProps = { context: WidgetContext; content: MessageContent };

export function MessageWidget({ context, content }: MessageWidgetProps): ReactElement {
  const t = i18n.getFixedT(context.settings.language, ["common", "widgets"]);
  const title = t(MESSAGE_KEYS[content.reason].title);
  const hint = t(MESSAGE_KEYS[content.reason].hint);
  return (
    <WidgetCard
      context={context}
      clickAction="OPEN_APP"
      accessibilityLabel={joinFacts([title, hint])}
      style={{ paddingHorizontal: 12, alignItems: "center", justifyContent: "center", flexGap: 2 }}
    >
      <WidgetText
        context={context}
        text={title}
        fontSize={15}
        weight="semibold"
        color={COLORS[context.scheme].text}
        maxLines={2}
        isCentered
      />
      <WidgetText context={context} text={hint} fontSize={13} maxLines={3} isCentered />
    </WidgetCard>
  );
}
