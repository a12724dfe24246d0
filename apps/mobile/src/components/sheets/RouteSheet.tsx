import BottomSheet from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHEET_PROPS } from "./sheetProps";

type RouteSheetProps = {
  /** A SheetContent. */
  children: ReactNode;
  /** Pass false while there are unsaved changes, because a swipe cannot be undone. */
  canSwipeDown?: boolean;
};

/** A sheet that is the whole content of a transparent navigation route. */
export function RouteSheet({ children, canSwipeDown = true }: RouteSheetProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  function closeRoute(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View className="flex-1">
      <Pressable
        aria-hidden
        accessible={false}
        className="absolute inset-0 bg-scrim"
        onPress={closeRoute}
      />
      <BottomSheet
        {...SHEET_PROPS}
        topInset={insets.top}
        enablePanDownToClose={canSwipeDown}
        onClose={closeRoute}
      >
        {children}
      </BottomSheet>
    </View>
  );
}
