import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: string;
  backgroundColor?: string;
  isDirectional?: boolean;
  disabled?: boolean;
};

export function IconButton({
  label,
  onPress,
  backgroundColor,
  disabled,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className="size-11 items-center justify-center rounded-full"
      style={{ backgroundColor }}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
