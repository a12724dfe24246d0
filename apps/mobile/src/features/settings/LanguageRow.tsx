import { LANGUAGES } from "@meantime/domain";
import { LANGUAGE_NAMES } from "@meantime/i18n";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow } from "../../components/rows/LinkRow";
import { OptionRow } from "../../components/rows/OptionRow";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useSettings } from "../../state/settingsStore";
import { useUpdateSettings } from "./useUpdateSettings";

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <LinkRow
        label={t("language")}
        value={LANGUAGE_NAMES[settings.language]}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet title={t("language")} onClose={() => setIsPicking(false)}>
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={language === settings.language}
              onPress={() => {
                setIsPicking(false);
                void updateSettings({ language });
              }}
            />
          ))}
        </PickerSheet>
      )}
    </>
  );
}
