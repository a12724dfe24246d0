import type { ReactElement } from "react";
import { View } from "react-native";

type ProgressBarProps = {
  label: string;
  /** 0–1. */
  fraction: number;
};

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-track"
    >
      <View className="h-2 min-w-2 rounded-full bg-text" style={{ width: `${percentage}%` }} />
    </View>
  );
}
