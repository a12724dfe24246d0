import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FLOATING_SHADOW } from "../theme/shadows";
import { Button } from "./Button";

type FloatingButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  /** The distance from the bottom of the parent. */
  bottom: number;
};

/** Its own background keeps a list from showing through while the button is pressed. */
export function FloatingButton({ bottom, ...buttonProps }: FloatingButtonProps): ReactElement {
  return (
    <View
      className="absolute max-w-[90%] self-center rounded-full bg-background"
      style={{ ...FLOATING_SHADOW, bottom }}
    >
      <Button {...buttonProps} isPill />
    </View>
  );
}
