import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-track px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow px-px py-[3px]"
          >
            <View
              className={`grow justify-center rounded-[9px] px-2 py-1 ${isSelected ? "bg-trackSelection" : ""}`}
            >
              <AppText
                variant="cell"
                align="center"
                weight="medium"
                tone={isSelected ? "primary" : "secondary"}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
