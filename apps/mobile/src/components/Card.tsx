import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_SHADOW } from "../theme/shadows";

export function Card({ className = "", style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={`rounded-card border border-border bg-surface ${className}`}
      style={StyleSheet.flatten([CARD_SHADOW, style])}
      {...viewProps}
    />
  );
}

type CardSliceProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** One row of a card that a virtualised list draws row by row. */
export function CardSlice({
  isFirst,
  isLast,
  className = "",
  ...viewProps
}: CardSliceProps): ReactElement {
  const topClasses = isFirst ? "rounded-t-card border-t" : "";
  const bottomClasses = isLast ? "rounded-b-card border-b" : "";
  return (
    <View
      className={`overflow-hidden border-border border-x bg-surface ${topClasses} ${bottomClasses} ${className}`}
      {...viewProps}
    />
  );
}
