import { categoryNameSchema, MAX_CATEGORY_NAME_LENGTH } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "../../components/AppTextInput";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { useServices } from "../../state/servicesContext";
import { getWriteErrorMessage } from "../../state/toastStore";
import { DuplicateCategoryNameError } from "../../usecases/categories";

type CategoryNameFormProps = {
  label: string;
  submitLabel: string;
  initialName?: string;
  focusesOnOpen?: boolean;
  /** Receives a valid, trimmed name. A rejection is shown below the field. */
  onSubmit(name: string): Promise<void>;
};

export function CategoryNameForm({
  label,
  submitLabel,
  initialName = "",
  focusesOnOpen,
  onSubmit,
}: CategoryNameFormProps): ReactElement {
  const { t } = useTranslation("categories");
  const { logError } = useServices();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function submitName(): void {
    const result = categoryNameSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    onSubmit(result.data).catch((cause) => {
      if (cause instanceof DuplicateCategoryNameError) return setError(t("duplicateName"));
      logError("Saving a category failed", cause);
      setError(getWriteErrorMessage(cause));
    });
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <AppTextInput
          aria-label={label}
          placeholder={label}
          defaultValue={initialName}
          onChangeText={setText}
          onSubmitEditing={submitName}
          returnKeyType="done"
          focusesOnOpen={focusesOnOpen}
          hasError={error !== undefined}
          className="w-40 grow-[100] rounded-card bg-surfaceMuted px-4"
        />
        <Button label={submitLabel} onPress={submitName} className="grow" />
      </View>
      <FieldError error={error} maxLength={MAX_CATEGORY_NAME_LENGTH} />
    </View>
  );
}
