import { getDayStart } from "@meantime/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../components/Chip";
import { DayPicker } from "../../components/calendar/DayPicker";
import { PagingButtons } from "../../components/PagingButtons";
import { LinkRow } from "../../components/rows/LinkRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { SectionHeader } from "../../components/SectionHeader";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { PERIOD_PRESETS, type ReportPeriod } from "../../usecases/reports/reportRequest";
import type { ReportForm } from "./useReportForm";

const DAY_FIELDS = ["firstDay", "lastDay"] as const;

export function PeriodSection({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation(["reports", "statistics"]);
  const formatter = useFormatter();
  const [editedField, setEditedField] = useState<keyof ReportPeriod | null>(null);
  const today = getDayStart(useNow());
  const { presetSelection } = form;
  const { firstDay, lastDay } = form.period;
  // After choosing a first day years ago, the last day is picked near the end of that year.
  const latestLastDay = Math.min(Math.max(firstDay, lastDay), getDayStart(firstDay, 364));
  return (
    <>
      <View className="min-h-11 flex-row items-center justify-between">
        <View className="-mt-2">
          <SectionHeader title={t("form.period")} />
        </View>
        {presetSelection && (
          <PagingButtons
            previousLabel={t("statistics:period.previous")}
            nextLabel={t("statistics:period.next")}
            isLastPage={lastDay === today}
            onMove={(step) =>
              form.setPeriod({ ...presetSelection, offset: presetSelection.offset + step })
            }
          />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={t("form.period")}
        className="flex-row flex-wrap gap-x-2 pb-2"
      >
        {PERIOD_PRESETS.map((preset) => (
          <View key={preset} className="min-w-[48%] max-w-full grow">
            <Chip
              label={t(`form.presets.${preset}`)}
              isSelected={preset === presetSelection?.preset && presetSelection.offset === 0}
              onPress={() => form.setPeriod({ preset, offset: 0 })}
            />
          </View>
        ))}
      </View>
      <RowGroup>
        {DAY_FIELDS.map((field) => (
          <LinkRow
            key={field}
            label={t(`form.${field}`)}
            value={formatter.formatDate(form.period[field], "monthDayYear")}
            onPress={() => setEditedField(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <PickerSheet title={t(`form.${editedField}`)} onClose={() => setEditedField(null)}>
          <DayPicker
            value={form.period[editedField]}
            initialMonth={editedField === "lastDay" ? latestLastDay : undefined}
            onChange={(day) => {
              form.setPeriod({ ...form.period, [editedField]: day });
              setEditedField(null);
            }}
          />
        </PickerSheet>
      )}
    </>
  );
}
