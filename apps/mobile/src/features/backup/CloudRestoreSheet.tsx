import { BackupError, parseBackupCode } from "@meantime/domain";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { AppText } from "../../components/AppText";
import { AppTextInput } from "../../components/AppTextInput";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useServices } from "../../state/servicesContext";
import { prepareCloudRestore } from "../../usecases/backup/cloudRestore";
import type { PreparedRestore } from "../../usecases/backup/restoreBackup";
import { getBackupErrorMessage, getCheckErrorTitle } from "./backupText";

const CODE_PLACEHOLDER = "XXXX-XXXX-XXXX-XXXX";

type CloudRestoreSheetProps = { onFound(restore: PreparedRestore): void; onClose(): void };

/** Stays open after a failure, so that a mistyped code can be corrected. */
export function CloudRestoreSheet({ onFound, onClose }: CloudRestoreSheetProps): ReactElement {
  const { t } = useTranslation("backup");
  const services = useServices();
  const [text, setText] = useState("");
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const download = useMutation({
    mutationFn: (code: string) => prepareCloudRestore(services, code),
    onError(error) {
      if (!(error instanceof BackupError)) services.logError("prepareCloudRestore failed", error);
    },
    // The cache would otherwise keep every downloaded record in memory.
    gcTime: 0,
  });

  function submitCode(): void {
    const code = parseBackupCode(text);
    setIsCodeInvalid(code === null);
    if (code === null) return;
    Keyboard.dismiss();
    // Only the latest call's onSuccess runs, and none once the sheet has been closed.
    download.mutate(code, { onSuccess: onFound });
  }

  return (
    <PickerSheet
      title={t("restore.fromCloud")}
      onClose={onClose}
      footer={
        <Button label={t("restore.findBackup")} isBusy={download.isPending} onPress={submitCode} />
      }
    >
      <View className="gap-3">
        <AppText variant="label" tone="secondary">
          {t("restore.codeHint")}
        </AppText>
        <View>
          <AppTextInput
            aria-label={t("cloud.code")}
            placeholder={CODE_PLACEHOLDER}
            onChangeText={setText}
            onSubmitEditing={submitCode}
            focusesOnOpen
            hasError={isCodeInvalid}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
            returnKeyType="go"
            variant="cell"
            weight="semibold"
            align="center"
            className="h-14 rounded-card bg-surfaceMuted px-3 tracking-widest"
          />
          <FieldError error={isCodeInvalid ? t("restore.invalidCode") : undefined} />
        </View>
        {download.isError && !isCodeInvalid && (
          <Banner
            title={getCheckErrorTitle(download.error)}
            message={getBackupErrorMessage(download.error)}
          />
        )}
      </View>
    </PickerSheet>
  );
}
