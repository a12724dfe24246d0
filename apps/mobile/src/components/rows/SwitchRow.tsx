import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useIsRightToLeft } from "../../theme/useTheme";
import { Touchable } from "../Touchable";
import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`w-12 items-start rounded-full p-[3px] ${isOn ? "bg-text" : "bg-outline"}`}>
      <Animated.View style={thumbStyle}>
        <View className="size-[22px] rounded-full bg-surface" />
      </Animated.View>
    </View>
  );
}

type SwitchRowProps = RowLabelProps & {
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
};

export function SwitchRow({
  isOn,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={labelProps.label}
      accessibilityHint={labelProps.hint}
      onPress={() => onChange(!isOn)}
      disabled={disabled}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
