import { THEMES } from "@meantime/domain";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../app/routes";
import { AppText } from "../../components/AppText";
import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { ROW_CLASSES, RowLabel } from "../../components/rows/RowLabel";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { useServices } from "../../state/servicesContext";
import { useSettings } from "../../state/settingsStore";
import { ReminderSettingsSection } from "../reminders/ReminderSettingsSection";
import { ChoiceRow } from "./ChoiceRow";
import { DateAndTimeSection } from "./DateAndTimeSection";
import { LanguageRow } from "./LanguageRow";
import { useUpdateSettings } from "./useUpdateSettings";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation("settings");
  const { device } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<ScreenHeader title={t("title")} />}>
      <ScreenScrollView>
        <RowGroup>
          <LinkRow
            icon={CloudUpload}
            label={t("backup")}
            hint={t("backupHint")}
            onPress={() => navigation.navigate("Backup")}
          />
        </RowGroup>

        <SectionHeader title={t("appearance")} />
        <RowGroup>
          <ChoiceRow
            label={t("theme")}
            options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
          <LanguageRow />
        </RowGroup>

        <DateAndTimeSection />
        <ReminderSettingsSection />

        <SectionHeader title={t("data")} />
        <RowGroup>
          <View className={ROW_CLASSES}>
            <RowLabel icon={ShieldCheck} label={t("privacyTitle")} hint={t("privacy")} />
          </View>
        </RowGroup>
        <AppText variant="caption" tone="secondary" align="center" className="pt-6">
          {t("version", { version: device.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
