import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";

type LinkRowProps = RowLabelProps & {
  value?: string;
  onPress(): void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
};

export function LinkRow({
  value,
  onPress,
  isBusy = false,
  disabled,
  ...labelProps
}: LinkRowProps): ReactElement {
  const { textSecondary } = useColors();
  return (
    <Touchable
      aria-label={labelProps.label}
      aria-valuetext={value}
      aria-busy={isBusy}
      accessibilityHint={labelProps.hint}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      className={ROW_CLASSES}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <RowLabel {...labelProps} />
        {value !== undefined && (
          <AppText variant="label" tone="secondary" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator color={textSecondary} />
      ) : (
        <Icon icon={ChevronRight} size={18} color={textSecondary} isDirectional />
      )}
    </Touchable>
  );
}
