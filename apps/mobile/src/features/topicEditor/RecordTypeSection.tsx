import {
  hasValueField,
  isNoteRequired,
  MAX_UNIT_LENGTH,
  RECORD_TYPES,
  type RecordType,
  type TopicFormValues,
} from "@meantime/domain";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { RowGroup } from "../../components/rows/RowGroup";
import { SwitchRow } from "../../components/rows/SwitchRow";
import { SectionHeader } from "../../components/SectionHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { CategoryRow } from "./CategoryRow";
import { TextFieldRow } from "./TextFieldRow";

/** The iOS number pads have no minus key. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const VALUE_FIELD_NAMES = ["unit", "defaultValue"] as const;

/** What each log holds, the settings that depend on it, and the category. */
export function RecordTypeSection(): ReactElement {
  const { t } = useTranslation("topics");
  const { resetField, trigger } = useFormContext<TopicFormValues>();
  const { field: recordType } = useController<TopicFormValues, "recordType">({
    name: "recordType",
  });
  const { field: noteOptional } = useController<TopicFormValues, "noteOptional">({
    name: "noteOptional",
  });
  const { field: cumulative } = useController<TopicFormValues, "cumulative">({
    name: "cumulative",
  });
  const topic = { recordType: recordType.value, noteOptional: noteOptional.value };

  async function changeRecordType(newType: RecordType): Promise<void> {
    // A hidden field must not hold invalid text that would block saving.
    for (const name of hasValueField({ recordType: newType }) ? [] : VALUE_FIELD_NAMES) {
      if (!(await trigger(name))) resetField(name);
    }
    recordType.onChange(newType);
  }

  return (
    <>
      <SectionHeader title={t("editor.recordType")} />
      <View className="gap-3">
        <SegmentedControl
          label={t("editor.recordType")}
          options={RECORD_TYPES.map((value) => ({
            value,
            label: t(`editor.recordTypes.${value}`),
          }))}
          value={recordType.value}
          onChange={changeRecordType}
        />
        <RowGroup>
          {recordType.value === "numberNote" && (
            <SwitchRow
              label={t("editor.noteOptional")}
              isOn={noteOptional.value}
              onChange={noteOptional.onChange}
            />
          )}
          {hasValueField(topic) && (
            <TextFieldRow name="unit" label={t("editor.unit")} maxLength={MAX_UNIT_LENGTH} />
          )}
          {hasValueField(topic) && (
            <TextFieldRow
              name="defaultValue"
              label={t("editor.defaultValue")}
              keyboardType={SIGNED_DECIMAL_KEYBOARD}
              hint={t(
                isNoteRequired(topic) ? "editor.defaultValueHint" : "editor.defaultValueOneTapHint",
              )}
            />
          )}
          {hasValueField(topic) && (
            <SwitchRow
              label={t("editor.cumulative")}
              hint={t("editor.cumulativeHint")}
              isOn={cumulative.value}
              onChange={cumulative.onChange}
            />
          )}
          <CategoryRow />
        </RowGroup>
      </View>
    </>
  );
}
