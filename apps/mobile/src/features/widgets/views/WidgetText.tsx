"use no memo";

import { isRightToLeft } from "@meantime/i18n";
import type { ReactElement } from "react";
import { TextWidget } from "react-native-android-widget";

import { COLORS } from "../../../theme/colors";
import { estimateTextWidth } from "../../../theme/textMetrics";
import { type FontWeight, getFontStyle } from "../../../theme/typography";
import type { Figure } from "../widgetTexts";
import { WidgetRow } from "./WidgetLayout";
import { fitWidgetFontSize, toHexColor, type WidgetContext } from "./widgetContext";

type WidgetTextProps = {
  context: WidgetContext;
  text: string;
  fontSize: number;
  weight?: FontWeight;
  /** The default is the secondary text colour. */
  color?: string;
  maxLines?: number;
  isCentered?: boolean;
};

export function WidgetText({
  context: { settings, scheme },
  text,
  fontSize,
  weight = "regular",
  color = COLORS[scheme].textSecondary,
  maxLines = 1,
  isCentered,
}: WidgetTextProps): ReactElement {
  const startSide = isRightToLeft(settings.language) ? "right" : "left";
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The launcher fixes the widget's size, so larger text would be cut off.
      allowFontScaling={false}
      style={{
        ...getFontStyle(weight, settings.language),
        fontSize,
        color: toHexColor(color),
        textAlign: isCentered ? "center" : startSide,
      }}
    />
  );
}

type WidgetFigureProps = {
  context: WidgetContext;
  figure: Figure;
  maxWidth: number;
  maxFontSize: number;
};

const FIGURE_GAP = 4;
const MIN_NUMBER_FONT_SIZE = 14;

/** A number with its unit, smaller and quieter, on the same baseline. A long number omits it. */
export function WidgetFigure({
  context,
  figure: { number, unit },
  maxWidth,
  maxFontSize,
}: WidgetFigureProps): ReactElement {
  const unitFontSize = fitWidgetFontSize(unit, maxWidth * 0.45, maxFontSize > 24 ? 16 : 13);
  const widthBesideUnit = maxWidth - FIGURE_GAP - estimateTextWidth(unit, unitFontSize);
  const hasUnit = unit !== "" && estimateTextWidth(number, MIN_NUMBER_FONT_SIZE) <= widthBesideUnit;
  return (
    <WidgetRow context={context} style={{ flexGap: FIGURE_GAP }}>
      <WidgetText
        context={context}
        text={number}
        fontSize={fitWidgetFontSize(number, hasUnit ? widthBesideUnit : maxWidth, maxFontSize)}
        weight="semibold"
        color={COLORS[context.scheme].text}
      />
      {hasUnit && <WidgetText context={context} text={unit} fontSize={unitFontSize} />}
    </WidgetRow>
  );
}
