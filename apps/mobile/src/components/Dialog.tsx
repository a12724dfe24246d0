import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";

import { ThemeScope } from "../theme/ThemeScope";
import { useAccentPalette } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { DoubleTapBlocker } from "./DoubleTapBlocker";
import { IconDisc } from "./IconDisc";

type DialogProps = {
  icon?: LucideIcon;
  title: string;
  message?: string;
  onDismiss(): void;
  children: ReactNode;
};

/** Visible while mounted. `children` are its content and buttons. */
export function Dialog({ icon, title, message, onDismiss, children }: DialogProps): ReactElement {
  const palette = useAccentPalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <ThemeScope>
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <View
            aria-modal
            className="w-full max-w-sm gap-2 rounded-sheet border border-outline bg-surface p-5"
          >
            {icon && (
              <View className="items-start pb-1">
                <IconDisc icon={icon} size={44} palette={palette} />
              </View>
            )}
            <AppText role="heading" variant="figure" weight="semibold">
              {title}
            </AppText>
            {message !== undefined && <AppText tone="secondary">{message}</AppText>}
            <View className="gap-2 pt-3">{children}</View>
          </View>
        </ScrollView>
        <DoubleTapBlocker contentKey={title} />
      </ThemeScope>
    </Modal>
  );
}

type ConfirmDialogProps = {
  icon?: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog icon={icon} title={title} message={message} onDismiss={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t("actions.cancel")} variant="muted" onPress={onCancel} />
    </Dialog>
  );
}
