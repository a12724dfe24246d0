import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <View className="px-1 pt-4 pb-2">
      <AppText role="heading" variant="caption" weight="semibold" tone="secondary">
        {title}
      </AppText>
    </View>
  );
}
