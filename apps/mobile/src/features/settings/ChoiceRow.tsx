import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { SegmentedControl, type SegmentedControlProps } from "../../components/SegmentedControl";

/** A setting with a few options. `example` shows the effect of the selected one. */
export function ChoiceRow<Value>({
  example,
  ...controlProps
}: SegmentedControlProps<Value> & { example?: string }): ReactElement {
  return (
    <View className="gap-2 py-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText weight="medium" className="shrink">
          {controlProps.label}
        </AppText>
        {example !== undefined && (
          <AppText variant="label" tone="secondary" className="shrink">
            {example}
          </AppText>
        )}
      </View>
      <SegmentedControl {...controlProps} />
    </View>
  );
}
