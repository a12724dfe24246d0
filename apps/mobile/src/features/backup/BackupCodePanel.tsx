import { formatBackupCode } from "@meantime/domain";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { useServices } from "../../state/servicesContext";
import { showToast } from "../../state/toastStore";
import { useSystemAction } from "../../state/useSystemAction";
import { useIsRightToLeft } from "../../theme/useTheme";

/** Keeps the groups in order in a right-to-left layout when the code starts with digits. */
const LEFT_TO_RIGHT_MARK = "\u200e";

export function BackupCodePanel({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { device } = useServices();
  const runAction = useSystemAction(t("common:errors.crashTitle"));
  const formattedCode = formatBackupCode(code);
  const displayedCode = useIsRightToLeft() ? LEFT_TO_RIGHT_MARK + formattedCode : formattedCode;

  async function copyCode(): Promise<void> {
    await device.copyText(formattedCode);
    showToast({ kind: "success", message: t("cloud.codeCopied") });
  }

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end rounded-control bg-surfaceMuted py-2 ps-3 pe-1">
        <View className="max-w-full grow">
          <AppText variant="caption" tone="secondary">
            {t("cloud.code")}
          </AppText>
          {/* Screen readers would pronounce each group as a word. */}
          <AppText
            selectable
            aria-label={[...code].join(" ")}
            weight="semibold"
            className="tracking-wide"
          >
            {displayedCode}
          </AppText>
        </View>
        <View className="flex-row">
          <IconButton icon={Copy} label={t("cloud.copyCode")} onPress={() => runAction(copyCode)} />
          {/* The code alone, so that the shared text can be pasted into Restore from cloud. */}
          <IconButton
            icon={Share2}
            label={t("cloud.shareCode")}
            onPress={() => runAction(() => device.shareText(formattedCode))}
          />
        </View>
      </View>
      <AppText variant="caption" tone="secondary">
        {t("cloud.codeAdvice")}
      </AppText>
    </>
  );
}
