import { type CSSProperties, createElement, type ReactElement } from "react";
import type { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import type { WidgetTree } from "react-native-android-widget/src/api/build-widget-tree";

// Draws the tree that the library sends to Android, following LinearLayout's rules in CSS.

type NativeProps = Partial<
  ReturnType<typeof FlexWidget.convertProps> &
    ReturnType<typeof TextWidget.convertProps> &
    ReturnType<typeof SvgWidget.convertProps>
>;
type Edges = NativeProps["padding"];

// android.view.Gravity
const HORIZONTAL_GRAVITY_MASK = 0x07;
const VERTICAL_GRAVITY_MASK = 0x70;
const ALIGNMENTS: Record<number, string> = { 1: "center", 5: "end", 16: "center", 80: "end" };

function toCssSize(size: NativeProps["width"]): CSSProperties["width"] {
  if (size === "match_parent") return "100%";
  return size === "wrap_content" ? undefined : size;
}

function toCssEdges(edges: Edges): string | undefined {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function getBoxStyle(props: NativeProps): CSSProperties {
  return {
    boxSizing: "border-box",
    flex: `${props.weight ?? 0} 0 auto`,
    width: toCssSize(props.width),
    height: toCssSize(props.height),
    maxWidth: "100%",
    padding: toCssEdges(props.padding),
    borderRadius: props.borderRadius?.topLeft,
    backgroundColor: props.backgroundColor,
    overflow: "hidden",
  };
}

function getLayoutStyle(
  { orientation, gravity = 0, separator }: NativeProps,
  hasBaseline: boolean,
): CSSProperties {
  const horizontal = ALIGNMENTS[gravity & HORIZONTAL_GRAVITY_MASK] ?? "start";
  const vertical = ALIGNMENTS[gravity & VERTICAL_GRAVITY_MASK];
  const style = { display: "flex", gap: separator?.size };
  return orientation === "HORIZONTAL"
    ? {
        ...style,
        justifyContent: horizontal,
        alignItems: vertical ?? (hasBaseline ? "baseline" : "start"),
      }
    : { ...style, flexDirection: "column", justifyContent: vertical, alignItems: horizontal };
}

function getTextStyle(props: NativeProps): CSSProperties {
  const { color, fontSize, fontWeight, fontFamily = "system-ui", textAlign, maxLines } = props;
  const truncation: CSSProperties =
    maxLines === 1
      ? { whiteSpace: "pre", textOverflow: "ellipsis" }
      : { display: "-webkit-box", WebkitBoxOrient: "vertical", WebkitLineClamp: maxLines };
  return { color, fontSize, fontWeight, fontFamily, textAlign, ...truncation };
}

export function WidgetTreeView({ tree }: { tree: WidgetTree }): ReactElement {
  // The library declares the converted props as unknown.
  const props = tree.props as NativeProps;
  const boxStyle = getBoxStyle(props);

  if (props.svgString !== undefined) {
    const source = `data:image/svg+xml,${encodeURIComponent(props.svgString)}`;
    return <img alt="" src={source} style={boxStyle} />;
  }
  if (props.text !== undefined) {
    return (
      <div dir="auto" style={{ ...boxStyle, ...getTextStyle(props) }}>
        {props.text || "\u00a0"}
      </div>
    );
  }

  const children = (tree.children ?? []).map((child) =>
    createElement(WidgetTreeView, { tree: child }),
  );
  const hasBaseline = tree.children?.every((child) => child.type === "TextWidget") ?? false;
  return createElement(
    "div",
    {
      role: props.clickAction && "link",
      "aria-label": props.accessibilityLabel,
      title: props.clickActionData?.uri,
      style: { ...boxStyle, ...getLayoutStyle(props, hasBaseline) },
    },
    ...children,
  );
}
