import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { DayPicker } from "../../components/calendar/DayPicker";
import { FieldError } from "../../components/FieldError";
import { NumberPad } from "../../components/NumberPad";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SheetContent } from "../../components/sheets/SheetContent";
import { SheetHeader } from "../../components/sheets/SheetHeader";
import { Touchable } from "../../components/Touchable";
import { useBackButton } from "../../components/useBackButton";
import { useNow } from "../../state/clockStore";
import { useFormatter, useSettings } from "../../state/settingsStore";
import { useDateTimeDraft } from "./useDateTimeDraft";

type PartTileProps = { label: string; text: string; isSelected: boolean; onPress(): void };

function PartTile({ label, text, isSelected, onPress }: PartTileProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-valuetext={text}
      aria-selected={isSelected}
      onPress={onPress}
      className={`shrink grow rounded-control border-2 px-3.5 py-2 ${isSelected ? "border-text" : "border-controlBorder"}`}
    >
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant="heading" weight="semibold">
        {text}
      </AppText>
    </Touchable>
  );
}

type DateTimePickerProps = {
  /** Null means now. */
  value: number | null;
  onChange(time: number | null): void;
  onClose(): void;
};

/** Replaces the content of the record sheet: a month grid for the date and the pad for the time. */
export function DateTimePicker({ value, onChange, onClose }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation(["records", "common"]);
  const formatter = useFormatter();
  const { hour24 } = useSettings();
  const now = useNow();
  const draft = useDateTimeDraft(value);
  const [part, setPart] = useState<"date" | "time">("time");
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  useBackButton(onClose);

  function submitTime(time: number | null): void {
    onChange(time);
    onClose();
  }

  function confirmDraft(): void {
    if (draft.time === null) setIsErrorVisible(true);
    else submitTime(draft.isUnchanged ? value : draft.time);
  }

  return (
    <SheetContent
      header={<SheetHeader title={t("timePicker.title")} onClose={onClose} />}
      onEscape={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t("timePicker.now")}
            variant="muted"
            onPress={() => submitTime(null)}
            className="grow"
          />
          <Button label={t("common:actions.done")} onPress={confirmDraft} className="grow-[4]" />
        </View>
      }
    >
      <View role="tablist" className="flex-row gap-2 pt-1">
        <PartTile
          label={t("timePicker.date")}
          text={formatter.formatDay(draft.day, now)}
          isSelected={part === "date"}
          onPress={() => setPart("date")}
        />
        <PartTile
          label={t("timePicker.time")}
          text={draft.timeText}
          isSelected={part === "time"}
          onPress={() => setPart("time")}
        />
      </View>
      {isErrorVisible && draft.time === null && (
        <FieldError error={t(hour24 ? "timePicker.invalid24" : "timePicker.invalid12")} />
      )}
      <View className="gap-3 pt-3">
        {part === "date" && <DayPicker value={draft.day} onChange={draft.setDay} />}
        {part === "time" && !hour24 && (
          <SegmentedControl
            label={t("timePicker.dayPeriod")}
            options={[
              { value: false, label: t("common:time.am") },
              { value: true, label: t("common:time.pm") },
            ]}
            value={draft.isAfternoon}
            onChange={draft.setIsAfternoon}
          />
        )}
        {part === "time" && <NumberPad onKeyPress={draft.pressKey} />}
      </View>
    </SheetContent>
  );
}
