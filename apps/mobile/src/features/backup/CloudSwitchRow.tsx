import type { CloudBackupState } from "@meantime/domain";
import { joinFacts } from "@meantime/i18n";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconDisc } from "../../components/IconDisc";
import { SwitchIndicator } from "../../components/rows/SwitchRow";
import { Touchable } from "../../components/Touchable";
import { useIsCompact } from "../../components/useIsCompact";
import { useNow } from "../../state/clockStore";
import { useCloudUploadStore } from "../../state/cloudUploadStore";
import { useFormatter } from "../../state/settingsStore";
import { getStoredColor } from "../../theme/topicColors";
import { useTopicPalette } from "../../theme/useTheme";

const STATUS_STYLES = {
  off: { icon: CloudOff, colorName: "stone" },
  idle: { icon: CloudUpload, colorName: "stone" },
  uploading: { icon: CloudUpload, colorName: "sky" },
  pending: { icon: CloudUpload, colorName: "amber" },
  ok: { icon: CloudCheck, colorName: "green" },
  failed: { icon: CloudAlert, colorName: "rose" },
} as const;

function getDisplayedStatus(
  state: CloudBackupState | null,
  isUploading: boolean,
): keyof typeof STATUS_STYLES {
  if (!state?.isEnabled) return "off";
  return isUploading ? "uploading" : state.status;
}

type CloudSwitchRowProps = { state: CloudBackupState | null; disabled: boolean; onPress(): void };

export function CloudSwitchRow({ state, disabled, onPress }: CloudSwitchRowProps): ReactElement {
  const { t } = useTranslation("backup");
  const { formatDayAndTime } = useFormatter();
  const now = useNow();
  const isCompact = useIsCompact();
  const status = getDisplayedStatus(state, useCloudUploadStore().isUploading);
  const { icon, colorName } = STATUS_STYLES[status];
  const palette = useTopicPalette(getStoredColor(colorName));
  const lastBackupAt = state?.lastBackupAt ?? null;
  const lines = [
    ...(status === "ok" ? [] : [t(`cloud.status.${status}`)]),
    ...(lastBackupAt === null
      ? []
      : [t("cloud.lastBackup", { time: formatDayAndTime(lastBackupAt, now) })]),
  ];

  return (
    <Touchable
      role="switch"
      aria-checked={status !== "off"}
      aria-label={t("cloud.title")}
      accessibilityHint={joinFacts(lines)}
      disabled={disabled}
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-end gap-x-3"
    >
      {!isCompact && <IconDisc icon={icon} size={44} palette={palette} />}
      <View className={isCompact ? "max-w-full grow" : "flex-1"}>
        <AppText weight="semibold">{t("cloud.title")}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="caption" tone="secondary">
            {line}
          </AppText>
        ))}
      </View>
      <SwitchIndicator isOn={status !== "off"} />
    </Touchable>
  );
}
