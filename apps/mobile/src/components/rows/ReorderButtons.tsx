import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../IconButton";

type ReorderButtonsProps = {
  name: string;
  /** The ids of the whole list in their current order, and this row's index among them. */
  ids: string[];
  index: number;
  onReorder(orderedIds: string[]): void;
};

export function ReorderButtons({ name, ids, index, onReorder }: ReorderButtonsProps): ReactElement {
  const { t } = useTranslation();

  function moveTo(targetIndex: number): void {
    const orderedIds = [...ids];
    orderedIds.splice(targetIndex, 0, ...orderedIds.splice(index, 1));
    onReorder(orderedIds);
  }

  return (
    <View className="-me-2 flex-row">
      <IconButton
        icon={ArrowUp}
        label={t("actions.moveUp", { name })}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t("actions.moveDown", { name })}
        disabled={index === ids.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </View>
  );
}
