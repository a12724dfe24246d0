"use no memo";

import { isRightToLeft } from "@meantime/i18n";
import type { ReactElement, ReactNode } from "react";
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
} from "react-native-android-widget";

import { COLORS } from "../../../theme/colors";
import { toHexColor, type WidgetContext } from "./widgetContext";

// The library lays its views out detached from any window, where Android resolves every direction
// as left to right. These components mirror themselves instead.

type LayoutProps = ClickActionProps & {
  context: WidgetContext;
  style?: FlexWidgetStyle;
};

export function createLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri }, accessibilityLabel };
}

function getStartAlignment({ settings }: WidgetContext): "flex-start" | "flex-end" {
  return isRightToLeft(settings.language) ? "flex-end" : "flex-start";
}

export function WidgetRow({
  context,
  style,
  children,
  ...clickProps
}: LayoutProps & { children: ReactNode[] }): ReactElement {
  return (
    <FlexWidget
      {...clickProps}
      style={{ flexDirection: "row", justifyContent: getStartAlignment(context), ...style }}
    >
      {isRightToLeft(context.settings.language) ? [...children].reverse() : children}
    </FlexWidget>
  );
}

export function WidgetColumn({
  context,
  style,
  children,
  ...clickProps
}: LayoutProps & { children: ReactNode }): ReactElement {
  return (
    <FlexWidget {...clickProps} style={{ alignItems: getStartAlignment(context), ...style }}>
      {children}
    </FlexWidget>
  );
}

/** The root of every widget. */
export function WidgetCard({
  style,
  ...props
}: LayoutProps & { children: ReactNode }): ReactElement {
  const backgroundColor = toHexColor(COLORS[props.context.scheme].surface);
  return (
    <WidgetColumn
      {...props}
      style={{
        width: "match_parent",
        height: "match_parent",
        borderRadius: 24,
        backgroundColor,
        ...style,
      }}
    />
  );
}
