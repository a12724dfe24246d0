import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import { useSettings } from "../state/settingsStore";
import { COLORS } from "./colors";
import { SchemeContext } from "./useTheme";

const VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

/**
 * Resolves the theme setting and defines the variables behind the colour classes.
 * Each native root, such as a Modal, needs one.
 */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
