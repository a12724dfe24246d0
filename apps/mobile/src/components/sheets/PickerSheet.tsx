import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "../useBackButton";
import { SheetContent, type SheetContentProps } from "./SheetContent";
import { SheetHeader } from "./SheetHeader";
import { SHEET_PROPS } from "./sheetProps";

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

type PickerSheetProps = Omit<SheetContentProps, "header"> & { title: string; onClose(): void };

/**
 * A sheet over the current screen, open while mounted. Its content renders in a portal at the root,
 * so it cannot use the screen's navigation or form context.
 */
export function PickerSheet({ title, onClose, ...contentProps }: PickerSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  useBackButton(onClose);
  // A link or a reminder can open another screen, which the portal would cover.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...SHEET_PROPS}
      topInset={insets.top}
      backdropComponent={Backdrop}
      onDismiss={onClose}
    >
      <SheetContent
        header={<SheetHeader title={title} onClose={onClose} />}
        onEscape={onClose}
        {...contentProps}
      />
    </BottomSheetModal>
  );
}
