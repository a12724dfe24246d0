import { MAX_TOPIC_NAME_LENGTH, type TopicFormValues } from "@meantime/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { AppTextInput } from "../../components/AppTextInput";
import { Card } from "../../components/Card";
import { FieldError } from "../../components/FieldError";
import { Icon } from "../../components/Icon";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { ColorPicker } from "./ColorPicker";
import { IconPicker } from "./IconPicker";

/** The name, icon and colour. */
export function IdentitySection(): ReactElement {
  const { t } = useTranslation("topics");
  const { field: name, fieldState: nameState } = useController<TopicFormValues, "name">({
    name: "name",
  });
  const { field: icon } = useController<TopicFormValues, "icon">({ name: "icon" });
  const { field: color } = useController<TopicFormValues, "color">({ name: "color" });
  const [isPickingIcon, setIsPickingIcon] = useState(false);

  return (
    <Card className="gap-2 p-4 pb-2">
      <View className="flex-row items-center gap-3">
        <Touchable aria-label={t("editor.chooseIcon")} onPress={() => setIsPickingIcon(true)}>
          <TopicIcon topic={{ icon: icon.value, color: color.value }} size={60} />
          <View className="absolute -end-1 -bottom-1 size-6 items-center justify-center rounded-full border-2 border-surface bg-surfaceMuted">
            <Icon icon={Pencil} size={11} />
          </View>
        </Touchable>
        <View className="flex-1">
          <AppText variant="caption" tone="secondary" className="-mb-2">
            {t("editor.name")}
          </AppText>
          <AppTextInput
            ref={name.ref}
            aria-label={t("editor.name")}
            placeholder={t("editor.namePlaceholder")}
            defaultValue={name.value}
            onChangeText={name.onChange}
            focusesOnOpen={name.value === "" && !nameState.isDirty}
            returnKeyType="done"
            variant="figure"
            weight="semibold"
          />
          <FieldError error={nameState.error?.message} maxLength={MAX_TOPIC_NAME_LENGTH} />
        </View>
      </View>
      <ColorPicker value={color.value} onChange={color.onChange} />
      {isPickingIcon && (
        <IconPicker
          value={icon.value}
          color={color.value}
          onChange={icon.onChange}
          onClose={() => setIsPickingIcon(false)}
        />
      )}
    </Card>
  );
}
