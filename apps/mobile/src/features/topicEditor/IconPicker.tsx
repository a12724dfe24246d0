import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PickerSheet } from "../../components/sheets/PickerSheet";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { TOPIC_ICON_NAMES } from "../../theme/topicIcons";

type IconPickerProps = {
  value: string;
  color: string;
  onChange(icon: string): void;
  onClose(): void;
};

export function IconPicker({ value, color, onChange, onClose }: IconPickerProps): ReactElement {
  const { t } = useTranslation("topics");
  return (
    <PickerSheet title={t("editor.chooseIcon")} onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap">
        {TOPIC_ICON_NAMES.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            aria-label={t(`icons.${icon}`)}
            onPress={() => {
              onChange(icon);
              onClose();
            }}
            className="h-14 w-[16.66%] items-center justify-center"
          >
            <TopicIcon
              topic={{ icon, color }}
              size={46}
              progress={icon === value ? 1 : undefined}
            />
          </Touchable>
        ))}
      </View>
    </PickerSheet>
  );
}
