import { isWithinLength, MAX_REMINDER_TEXT_LENGTH, type TopicFormValues } from "@meantime/domain";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../components/Banner";
import { RowGroup } from "../../components/rows/RowGroup";
import { SwitchRow } from "../../components/rows/SwitchRow";
import { ReminderIntervalRow } from "./ReminderIntervalRow";
import { ReminderTextRow } from "./ReminderTextRow";
import { useNotificationPermission } from "./useNotificationPermission";

/** The Topic Editor's reminder fields. */
export function ReminderSection(): ReactElement {
  const { t } = useTranslation("reminders");
  const { getValues, resetField } = useFormContext<TopicFormValues>();
  const { field } = useController<TopicFormValues, "reminderEnabled">({ name: "reminderEnabled" });
  const { status, isRefused, requestPermission, openSettings } = useNotificationPermission();
  const isEnabled = field.value;
  const isBlocked = isRefused || (isEnabled && status === "undetermined");

  function enableReminder(): void {
    requestPermission(() => field.onChange(true));
  }

  function disableReminder(): void {
    // A hidden field must not hold invalid text that would block saving.
    if (!isWithinLength(getValues("reminderText"), MAX_REMINDER_TEXT_LENGTH)) {
      resetField("reminderText");
    }
    field.onChange(false);
  }

  const bannerActions = [{ label: t("openSettings"), onPress: openSettings }];
  if (isEnabled) bannerActions.push({ label: t("editor.turnOff"), onPress: disableReminder });

  return (
    <View className="gap-3">
      {isBlocked && (
        <Banner
          title={t("editor.blockedTitle")}
          message={t("editor.blockedMessage")}
          actions={bannerActions}
        />
      )}
      <RowGroup>
        <SwitchRow
          label={t("editor.remindMe")}
          hint={t("editor.remindMeHint")}
          isOn={isEnabled}
          onChange={isEnabled ? disableReminder : enableReminder}
          disabled={status === "denied"}
        />
        {isEnabled && <ReminderIntervalRow />}
        {isEnabled && <ReminderTextRow />}
      </RowGroup>
    </View>
  );
}
