import { BottomSheetView } from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissToast } from "../../state/toastStore";
import { useKeyboardHeight } from "../useKeyboardHeight";

export const IsInSheetContext = createContext(false);

/** The handle, and a strip of the screen behind. */
const TOP_CLEARANCE = 32;

export type SheetContentProps = {
  header: ReactNode;
  /** Scrolls when the sheet would be taller than the screen. */
  children: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
};

export function SheetContent({
  header,
  children,
  footer,
  onEscape,
}: SheetContentProps & { onEscape(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE - keyboardHeight;
  // A toast would cover the controls, with Undo under the thumb.
  useEffect(dismissToast, []);

  return (
    <BottomSheetView>
      <IsInSheetContext value={true}>
        <View
          aria-modal
          onAccessibilityEscape={onEscape}
          className="w-full max-w-content self-center"
          style={{ maxHeight, paddingBottom: Math.max(insets.bottom, 16) }}
        >
          <View className="px-4 pb-2">{header}</View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="shrink"
            contentContainerClassName="px-4"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
        </View>
      </IsInSheetContext>
    </BottomSheetView>
  );
}
