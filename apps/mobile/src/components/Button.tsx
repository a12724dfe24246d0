import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "bg-text", textToken: "textInverse" },
  secondary: { className: "border border-controlBorder bg-surface", textToken: "text" },
  muted: { className: "bg-surfaceMuted", textToken: "text" },
  plain: { className: "", textToken: "textSecondary" },
  danger: { className: "bg-danger", textToken: "textInverse" },
  mutedDanger: { className: "bg-surfaceMuted", textToken: "danger" },
} as const;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isPill?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isPill,
  disabled,
  className = "",
}: ButtonProps): ReactElement {
  const color = useColors()[VARIANTS[variant].textToken];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 px-5 py-2 ${isPill ? "rounded-full" : "rounded-card"} ${VARIANTS[variant].className} ${className}`}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon icon={icon} size={20} color={color} />}
      <AppText weight="semibold" align="center" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
