import { joinFacts } from "@meantime/i18n";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissToast, type Toast, useToastStore } from "../state/toastStore";
import { FLOATING_SHADOW } from "../theme/shadows";
import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useIsCompact } from "./useIsCompact";
import { useIsDoubleTapOver } from "./useIsDoubleTapOver";

const TOAST_DURATION_MS = 6000;
/** A screen-reader user has to find Undo first. */
const SCREEN_READER_TOAST_DURATION_MS = 20_000;
/** The lower offset puts the toast over Home's floating button. */
const BOTTOM_OFFSETS = { withoutBar: 14, aboveBar: 72 };

function useToastLifetime(toast: Toast | null): void {
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(joinFacts([toast.message, toast.detail]));
    const timer = AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) =>
      setTimeout(dismissToast, isEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS),
    );
    return () => void timer.then(clearTimeout);
  }, [toast]);
}

export function ToastHost(): ReactElement | null {
  const { toast, hasBottomBar } = useToastStore();
  const { textInverse } = useColors();
  const bottom =
    useSafeAreaInsets().bottom + BOTTOM_OFFSETS[hasBottomBar ? "aboveBar" : "withoutBar"];
  // The toast appears where Save was, so a double tap would otherwise press Undo.
  const isPressable = useIsDoubleTapOver(toast);
  const isCompact = useIsCompact();
  useToastLifetime(toast);
  if (!toast) return null;

  const { kind, message, detail, action } = toast;
  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      exiting={FadeOut.duration(150)}
      style={{ position: "absolute", bottom, left: 16, right: 16, pointerEvents: "box-none" }}
    >
      <View
        role="status"
        style={FLOATING_SHADOW}
        className="min-h-14 w-full max-w-content flex-row flex-wrap content-center items-center justify-end gap-x-3 self-center rounded-card bg-text px-4"
      >
        {!isCompact && (
          <Icon icon={kind === "error" ? CircleAlert : CircleCheck} color={textInverse} />
        )}
        <Pressable
          accessible={false}
          disabled={!isPressable}
          onPress={dismissToast}
          className="max-w-full grow basis-36 py-2.5"
        >
          <AppText variant="label" weight="medium" tone="inverse">
            {message}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" tone="inverse" className="opacity-75">
              {detail}
            </AppText>
          )}
        </Pressable>
        {action && (
          <Touchable
            aria-label={action.label}
            disabled={!isPressable}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            className="-me-4 min-h-11 justify-center self-stretch px-4"
          >
            <AppText variant="label" weight="semibold" tone="inverse">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
