import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** One line of chips, which scrolls through the gutters on both sides when it is too long. */
export function ChipRow(scrollViewProps: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-1.5 px-4"
      {...scrollViewProps}
    />
  );
}
