import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A button with the app's press feedback and disabled appearance. */
export function Touchable({ className = "", ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${pressableProps.disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    />
  );
}
