import type { TopicFormValues } from "@meantime/domain";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type KeyboardTypeOptions, View } from "react-native";

import { AppTextInput } from "../../components/AppTextInput";
import { FieldError } from "../../components/FieldError";
import { RowLabel, type RowLabelProps } from "../../components/rows/RowLabel";

type FieldName = "unit" | "defaultValue";

type TextFieldRowProps = RowLabelProps & {
  name: FieldName;
  maxLength?: number;
  keyboardType?: KeyboardTypeOptions;
};

export function TextFieldRow({
  name,
  maxLength,
  keyboardType,
  ...labelProps
}: TextFieldRowProps): ReactElement {
  const { t } = useTranslation("topics");
  const { field, fieldState } = useController<TopicFormValues, FieldName>({ name });
  return (
    <View className="py-2">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow-[100]">
          <RowLabel {...labelProps} />
        </View>
        <AppTextInput
          ref={field.ref}
          aria-label={labelProps.label}
          placeholder={t("editor.none")}
          defaultValue={field.value}
          onChangeText={field.onChange}
          keyboardType={keyboardType}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          align="center"
          hasError={fieldState.error !== undefined}
          className="w-28 grow rounded-control bg-surfaceMuted"
        />
      </View>
      <FieldError error={fieldState.error?.message} maxLength={maxLength} />
    </View>
  );
}
