import {
  formatDecimalInput,
  getDecimalSeparator,
  hasNoteField,
  hasValueField,
} from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../components/Chip";
import { FieldError } from "../../components/FieldError";
import { NumberPad, type PadKey } from "../../components/NumberPad";
import { useKeyboardHeight } from "../../components/useKeyboardHeight";
import { useFormatter } from "../../state/settingsStore";
import type { RecordEditorData } from "../../usecases/recordEditorData";
import { NoteField } from "./NoteField";
import { applyValueKey } from "./padInput";
import type { RecordFormApi } from "./useRecordForm";
import { ValueField } from "./ValueField";

type RecordFieldsProps = { data: RecordEditorData; form: RecordFormApi };

/** The value, the note and the number pad, each only when the topic's type has it. */
export function RecordFields({
  data: { topic, record, recentValues },
  form,
}: RecordFieldsProps): ReactElement {
  const { t } = useTranslation("records");
  const formatter = useFormatter();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const { field, fieldState } = useController({ control: form.control, name: "value" });
  const [isPrefilled, setIsPrefilled] = useState(!fieldState.isDirty);

  function setText(text: string): void {
    setIsPrefilled(false);
    field.onChange(text);
  }

  function pressKey(key: PadKey): void {
    field.onChange(applyValueKey(field.value, key, isPrefilled));
    if (key !== "sign") setIsPrefilled(false);
  }

  function selectRecentValue(value: number): void {
    setIsPrefilled(true);
    field.onChange(formatDecimalInput(value, formatter.numberLocale));
  }

  if (!hasValueField(topic)) return <NoteField form={form} isOnlyField focusesOnOpen={!record} />;
  return (
    <View className="gap-2">
      <View>
        <ValueField topic={topic} text={field.value} onChangeText={setText} />
        <FieldError error={fieldState.error?.message} align="center" />
        <View className="flex-row flex-wrap justify-center gap-x-1.5">
          {recentValues.map((value) => (
            <Chip
              key={value}
              label={formatter.formatNumber(value)}
              accessibilityLabel={t("editor.useValue", {
                value: formatter.formatValue(topic, value),
              })}
              onPress={() => selectRecentValue(value)}
            />
          ))}
        </View>
      </View>
      {hasNoteField(topic) && <NoteField form={form} />}
      {!isKeyboardOpen && (
        <NumberPad
          decimalSeparator={getDecimalSeparator(formatter.numberLocale)}
          onKeyPress={pressKey}
        />
      )}
    </View>
  );
}
