import type { BottomSheetBackgroundProps, BottomSheetProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";

// The library's own background and handle announce untranslated English labels.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="h-6 items-center pt-2">
      <View className="h-1 w-9 rounded-full bg-outline" />
    </View>
  );
}

/** The appearance and behaviour that every sheet shares. */
export const SHEET_PROPS = {
  // The default groups the whole sheet into one element for screen readers.
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  // The sheet is dragged by its handle, which leaves the content to scroll normally.
  enableContentPanningGesture: false,
  keyboardBehavior: "interactive",
  keyboardBlurBehavior: "restore",
  android_keyboardInputMode: "adjustPan",
  animationConfigs: { duration: 220 },
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
} satisfies Partial<BottomSheetProps>;
