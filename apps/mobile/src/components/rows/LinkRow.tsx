import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../../theme/useTheme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { ProgressBar } from "../ProgressBar";
import { Touchable } from "../Touchable";
import { ROW_CLASSES, RowLabel, type RowLabelProps } from "./RowLabel";

type LinkRowProps = RowLabelProps & {
  value?: string;
  onPress(): void;
  /** 0–1 while the row's action is running. */
  progress?: number | null;
};

export function LinkRow({
  value,
  onPress,
  progress = null,
  ...labelProps
}: LinkRowProps): ReactElement {
  const { textSecondary } = useColors();
  const isBusy = progress !== null;
  return (
    <>
      <Touchable
        aria-label={labelProps.label}
        aria-valuetext={value}
        aria-busy={isBusy}
        accessibilityHint={labelProps.hint}
        onPress={onPress}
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
      {isBusy && (
        <View className="pb-3">
          <ProgressBar label={labelProps.hint ?? labelProps.label} fraction={progress} />
        </View>
      )}
    </>
  );
}
