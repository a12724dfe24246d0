import { MINUTE_MS, type TopicFormValues } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LinkRow } from "../../components/rows/LinkRow";
import { useFormatter } from "../../state/settingsStore";
import { ReminderIntervalPicker } from "./ReminderIntervalPicker";

export function ReminderIntervalRow(): ReactElement {
  const { t } = useTranslation("reminders");
  const formatter = useFormatter();
  const { field } = useController<TopicFormValues, "reminderMinutes">({ name: "reminderMinutes" });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <LinkRow
        label={t("editor.after")}
        value={formatter.formatDuration(field.value * MINUTE_MS)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ReminderIntervalPicker
          initialMinutes={field.value}
          onChange={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
