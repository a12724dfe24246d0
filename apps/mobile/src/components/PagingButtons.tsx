import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";

type PagingButtonsProps = {
  previousLabel: string;
  nextLabel: string;
  isFirstPage?: boolean;
  isLastPage?: boolean;
  /** `offset` is −1 for the previous page and 1 for the next. */
  onMove(offset: number): void;
};

export function PagingButtons({
  previousLabel,
  nextLabel,
  isFirstPage,
  isLastPage,
  onMove,
}: PagingButtonsProps): ReactElement {
  return (
    <View className="flex-row">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        disabled={isFirstPage}
        onPress={() => onMove(-1)}
        isDirectional
      />
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        disabled={isLastPage}
        onPress={() => onMove(1)}
        isDirectional
      />
    </View>
  );
}
