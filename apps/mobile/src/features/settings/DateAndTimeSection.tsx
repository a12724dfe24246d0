import { DATE_FORMATS, getPeriodRange, WEEK_STARTS } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { useNow } from "../../state/clockStore";
import { useFormatter, useSettings } from "../../state/settingsStore";
import { ChoiceRow } from "./ChoiceRow";
import { useUpdateSettings } from "./useUpdateSettings";

export function DateAndTimeSection(): ReactElement {
  const { t } = useTranslation("settings");
  const settings = useSettings();
  const formatter = useFormatter();
  const updateSettings = useUpdateSettings();
  const now = useNow();
  return (
    <>
      <SectionHeader title={t("dateAndTime")} />
      <RowGroup>
        <ChoiceRow
          label={t("dateFormat")}
          example={formatter.formatDate(now, "numeric")}
          options={DATE_FORMATS.map((value) => ({ value, label: t(`dateFormats.${value}`) }))}
          value={settings.dateFormat}
          onChange={(dateFormat) => updateSettings({ dateFormat })}
        />
        <ChoiceRow
          label={t("timeFormat")}
          example={formatter.formatTime(now)}
          options={[
            { value: false, label: t("hour12") },
            { value: true, label: t("hour24") },
          ]}
          value={settings.hour24}
          onChange={(hour24) => updateSettings({ hour24 })}
        />
        <ChoiceRow
          label={t("weekStart")}
          example={formatter.formatDayRange(getPeriodRange("week", now, settings.weekStart), now)}
          options={WEEK_STARTS.map((value) => ({
            value,
            label: formatter.formatDate(getPeriodRange("week", now, value).start, "weekday"),
          }))}
          value={settings.weekStart}
          onChange={(weekStart) => updateSettings({ weekStart })}
        />
      </RowGroup>
    </>
  );
}
