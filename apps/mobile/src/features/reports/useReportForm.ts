import type { Topic } from "@meantime/domain";
import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";

import { useNow } from "../../state/clockStore";
import { useServices } from "../../state/servicesContext";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { useFileExport } from "../../state/useFileExport";
import { createReport } from "../../usecases/reports/pdf/createReport";
import {
  countReportRecords,
  findPeriodError,
  findRequestError,
  getPresetPeriod,
  type PeriodPreset,
  type ReportErrorCode,
  type ReportPeriod,
} from "../../usecases/reports/reportRequest";
import { showExportError } from "./showExportError";

/** `offset` counts periods from that of `preset`. */
type PresetSelection = { preset: PeriodPreset; offset: number };

export type ReportForm = {
  /** Null once a day has been chosen by hand. */
  presetSelection: PresetSelection | null;
  period: ReportPeriod;
  setPeriod(period: PresetSelection | ReportPeriod): void;
  topicIds: string[];
  setTopicIds(topicIds: string[]): void;
  /** By topic id. Undefined while loading, and for an invalid period. */
  recordCounts: Map<string, number> | undefined;
  /** The count for the selected topics. */
  recordCount: number;
  errorCode: ReportErrorCode | null;
  progress: number | null;
  submitForm(): void;
};

export function useReportForm(topics: Topic[]): ReportForm {
  const services = useServices();
  const now = useNow();
  const { progress, exportFile } = useFileExport(showExportError);
  const allTopicIds = topics.map(({ id }) => id);
  const [chosenTopicIds, setTopicIds] = useState<string[] | null>(null);
  const [selection, setPeriod] = useState<PresetSelection | ReportPeriod>({
    preset: "last30Days",
    offset: 0,
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  // A report is for someone else to read, so only a user's sole topic is included unasked.
  const topicIds = allTopicIds.filter((id) => chosenTopicIds?.includes(id) ?? topics.length === 1);
  const presetSelection = "preset" in selection ? selection : null;
  const period =
    "preset" in selection ? getPresetPeriod(selection.preset, now, selection.offset) : selection;
  const isPeriodValid = findPeriodError(period) === null;
  const countsRequest = { ...period, topicIds: allTopicIds };
  const countsQuery = useDatabaseQuery(
    ["reportRecordCounts", countsRequest],
    (executor, queryTime) => countReportRecords(executor, countsRequest, queryTime),
    { enabled: isPeriodValid, placeholderData: keepPreviousData },
  );
  const recordCounts = isPeriodValid ? countsQuery.data : undefined;
  const recordCount = topicIds.reduce((total, id) => total + (recordCounts?.get(id) ?? 0), 0);

  const request = { ...period, topicIds };
  const errorCode = findRequestError(request, recordCount);
  function submitForm(): void {
    setWasSubmitted(true);
    if (!errorCode) exportFile((onProgress) => createReport(services, request, onProgress));
  }

  return {
    presetSelection,
    period,
    setPeriod,
    topicIds,
    setTopicIds,
    recordCounts,
    recordCount,
    errorCode: errorCode === "noTopic" && !wasSubmitted ? null : errorCode,
    progress,
    submitForm,
  };
}
