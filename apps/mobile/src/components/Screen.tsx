import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";
import { BottomFade } from "./BottomFade";
import { IconButton } from "./IconButton";

type ScreenProps = {
  header: ReactNode;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
};

/** The frame of a screen: background, safe area, keyboard avoidance and maximum width. */
export function Screen({ header, children, footer }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* Edge-to-edge Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-content flex-1 self-center">
          {header}
          <View className="flex-1">
            {children}
            {footer && <BottomFade height={20} />}
          </View>
          {footer && (
            <View
              className="gap-2 px-4 pt-2"
              style={{ paddingBottom: Math.max(insets.bottom, 16) }}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The padding that keeps the end of scrolling content above the home indicator. */
export function useScrollPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: 16, paddingBottom: useSafeAreaInsets().bottom + 24 };
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useScrollPadding()}>
      {children}
    </ScrollView>
  );
}

type ScreenHeaderProps = {
  title?: string;
  /** Placed after the title: actions, or content in place of the title. */
  children?: ReactNode;
};

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-1 py-2 ps-1 pe-3">
      <IconButton
        icon={ChevronLeft}
        label={t("actions.back")}
        onPress={navigation.goBack}
        isDirectional
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="figure"
          weight="semibold"
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
