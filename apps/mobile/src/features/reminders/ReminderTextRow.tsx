import { MAX_REMINDER_TEXT_LENGTH, type TopicFormValues } from "@meantime/domain";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "../../components/AppTextInput";
import { FieldError } from "../../components/FieldError";
import { RowLabel } from "../../components/rows/RowLabel";
import { useFormatter, useSettings } from "../../state/settingsStore";
import { getDefaultReminderText } from "../../usecases/reminders/reminderContent";

export function ReminderTextRow(): ReactElement {
  const { t } = useTranslation("reminders");
  const preferences = { settings: useSettings(), formatter: useFormatter() };
  const minutes = useWatch<TopicFormValues, "reminderMinutes">({ name: "reminderMinutes" });
  const { field, fieldState } = useController<TopicFormValues, "reminderText">({
    name: "reminderText",
  });
  return (
    <View className="gap-2 py-3.5">
      <RowLabel label={t("editor.message")} />
      <AppTextInput
        ref={field.ref}
        aria-label={t("editor.message")}
        placeholder={getDefaultReminderText(preferences, minutes)}
        defaultValue={field.value}
        onChangeText={field.onChange}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        hasError={fieldState.error !== undefined}
        className="rounded-control bg-surfaceMuted px-3 py-2.5"
      />
      <FieldError error={fieldState.error?.message} maxLength={MAX_REMINDER_TEXT_LENGTH} />
    </View>
  );
}
