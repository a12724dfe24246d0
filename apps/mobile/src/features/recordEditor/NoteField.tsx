import { MAX_NOTE_LENGTH } from "@meantime/domain";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "../../components/AppTextInput";
import { FieldError } from "../../components/FieldError";
import { Icon } from "../../components/Icon";
import { useColors } from "../../theme/useTheme";
import type { RecordFormApi } from "./useRecordForm";

type NoteFieldProps = { form: RecordFormApi; isOnlyField?: boolean; focusesOnOpen?: boolean };

export function NoteField({
  form,
  isOnlyField = false,
  focusesOnOpen = false,
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation("records");
  const { textSecondary } = useColors();
  const { field, fieldState } = useController({ control: form.control, name: "note" });
  const error = fieldState.error?.message;

  return (
    <View className={isOnlyField ? "pt-2" : ""}>
      <View
        className={`flex-row gap-2.5 rounded-control border px-3.5 ${error ? "border-danger" : "border-controlBorder"}`}
      >
        <View className="pt-3.5">
          <Icon icon={TextAlignStart} size={18} color={textSecondary} isDirectional />
        </View>
        <AppTextInput
          ref={field.ref}
          aria-label={t("editor.note")}
          placeholder={t("editor.notePlaceholder")}
          defaultValue={field.value}
          onChangeText={field.onChange}
          focusesOnOpen={focusesOnOpen}
          multiline
          submitBehavior={isOnlyField ? "newline" : "blurAndSubmit"}
          returnKeyType={isOnlyField ? "default" : "done"}
          textAlignVertical="top"
          className={`flex-1 py-3 ${isOnlyField ? "h-36" : "max-h-28"}`}
        />
      </View>
      <FieldError
        error={error === "required" ? t("editor.noteRequired") : error}
        maxLength={MAX_NOTE_LENGTH}
      />
    </View>
  );
}
