import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";

import { useServices } from "../state/servicesContext";
import { useSettings } from "../state/settingsStore";
import { useColors, useIsRightToLeft, useResolvedScheme } from "../theme/useTheme";

/** Applies the theme and the layout direction to what the system draws. */
export function SystemAppearance(): ReactElement {
  const { device } = useServices();
  const { theme } = useSettings();
  const { background } = useColors();
  const isRightToLeft = useIsRightToLeft();
  const contentStyle = useResolvedScheme() === "dark" ? "light" : "dark";

  useEffect(() => device.setSystemTheme(theme), [device, theme]);
  useEffect(() => void device.setLayoutDirection(isRightToLeft), [device, isRightToLeft]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
