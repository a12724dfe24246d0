import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";

import { useServices } from "../state/servicesContext";
import { useSettings } from "../state/settingsStore";
import { useColors, useIsRightToLeft, useResolvedScheme } from "../theme/useTheme";

/** Applies the theme and the layout direction to what the system draws. */
export function SystemAppearance(): ReactElement {
  const { device, logError } = useServices();
  const { theme } = useSettings();
  const { background } = useColors();
  const isRightToLeft = useIsRightToLeft();
  const contentStyle = useResolvedScheme() === "dark" ? "light" : "dark";

  useEffect(() => device.setSystemTheme(theme), [device, theme]);
  useEffect(() => {
    device
      .setLayoutDirection(isRightToLeft)
      .catch((error) => logError("setLayoutDirection failed", error));
  }, [device, isRightToLeft, logError]);
  useEffect(() => {
    setBackgroundColorAsync(background).catch((error) =>
      logError("setBackgroundColorAsync failed", error),
    );
  }, [background, logError]);

  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
