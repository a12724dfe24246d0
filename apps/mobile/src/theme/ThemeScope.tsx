import { vars } from "nativewind";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useColors } from "./useTheme";

/** Defines the variables behind the colour classes. Each native root, such as a Modal, needs one. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
