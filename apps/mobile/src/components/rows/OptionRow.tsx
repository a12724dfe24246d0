import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "../../theme/useTheme";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";

type OptionRowProps = RowLabelProps & {
  /** Whether one option or several can be selected. */
  selection?: "single" | "multiple";
  isSelected: boolean;
  onPress(): void;
};

export function OptionRow({
  selection = "single",
  isSelected,
  onPress,
  ...labelProps
}: OptionRowProps): ReactElement {
  const { textInverse } = useColors();
  const shapeClass = selection === "single" ? "rounded-full" : "rounded-md";
  const stateClass = isSelected ? "bg-text" : "border-[1.5px] border-textSecondary";
  return (
    <Touchable
      role={selection === "single" ? "radio" : "checkbox"}
      aria-checked={isSelected}
      aria-label={labelProps.label}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <View className={`size-6 items-center justify-center ${shapeClass} ${stateClass}`}>
        {isSelected && <Icon icon={Check} size={16} color={textInverse} />}
      </View>
    </Touchable>
  );
}
