import { MINUTE_MS, reminderMinutesSchema } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { FieldError } from "../../components/FieldError";
import { NumberPad } from "../../components/NumberPad";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { Touchable } from "../../components/Touchable";
import { useFormatter } from "../../state/settingsStore";
import {
  applyIntervalKey,
  createIntervalDraft,
  getTotalMinutes,
  INTERVAL_UNITS,
} from "./intervalDraft";

const PRESET_MINUTES = [1, 3, 6, 12, 24, 7 * 24].map((hours) => hours * 60);

type ReminderIntervalPickerProps = {
  initialMinutes: number;
  /** Receives only intervals that `reminderMinutesSchema` accepts. */
  onChange(minutes: number): void;
  onClose(): void;
};

export function ReminderIntervalPicker({
  initialMinutes,
  onChange,
  onClose,
}: ReminderIntervalPickerProps): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const formatter = useFormatter();
  const [draft, setDraft] = useState(() => createIntervalDraft(initialMinutes));
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const totalMinutes = getTotalMinutes(draft);
  const error = reminderMinutesSchema.safeParse(totalMinutes).error?.issues[0]?.message;

  function confirmDraft(): void {
    if (error) {
      setIsErrorVisible(true);
      return;
    }
    onChange(totalMinutes);
    onClose();
  }

  return (
    <PickerSheet
      title={t("interval.title")}
      onClose={onClose}
      footer={<Button label={t("common:actions.done")} onPress={confirmDraft} />}
    >
      <View role="tablist" className="flex-row gap-2 pt-1">
        {INTERVAL_UNITS.map((unit) => (
          <Touchable
            key={unit}
            role="tab"
            aria-label={t(`interval.${unit}`)}
            aria-valuetext={formatter.formatNumber(draft.parts[unit])}
            aria-selected={unit === draft.selectedUnit}
            onPress={() => setDraft({ ...draft, selectedUnit: unit, isTyping: false })}
            className={`flex-1 items-center rounded-control border-2 py-2 ${unit === draft.selectedUnit ? "border-text" : "border-controlBorder"}`}
          >
            <AppText
              variant="heading"
              weight="semibold"
              tone={draft.parts[unit] === 0 ? "secondary" : "primary"}
            >
              {formatter.formatNumber(draft.parts[unit])}
            </AppText>
            <AppText variant="cell" tone="secondary" align="center">
              {t(`interval.${unit}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {isErrorVisible && <FieldError error={error} align="center" />}
      <View role="radiogroup" className="flex-row flex-wrap justify-center gap-x-2 py-3">
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatter.formatDuration(minutes * MINUTE_MS)}
            accessibilityLabel={formatter.formatSpokenDuration(minutes * MINUTE_MS)}
            isSelected={minutes === totalMinutes}
            onPress={() => setDraft(createIntervalDraft(minutes))}
          />
        ))}
      </View>
      <NumberPad onKeyPress={(key) => setDraft((current) => applyIntervalKey(current, key))} />
    </PickerSheet>
  );
}
