import { zodResolver } from "@hookform/resolvers/zod";
import {
  createRecordFormSchema,
  formatDecimalInput,
  getDayStart,
  hasValueField,
  isNoteRequired,
  type RecordFormOutput,
  type RecordFormValues,
  setTimeOfDay,
} from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import { type RefObject, useState } from "react";
import { type UseFormReturn, useForm, useFormState } from "react-hook-form";

import { useServices } from "../../state/servicesContext";
import { useFormatter } from "../../state/settingsStore";
import { type SubmissionStatus, useFormSubmission } from "../../state/useFormSubmission";
import type { RecordEditorData } from "../../usecases/recordEditorData";
import { deleteRecord, saveRecord } from "../../usecases/records";
import { useRecordFeedback } from "./useRecordFeedback";

export type RecordFormApi = UseFormReturn<RecordFormValues, unknown, RecordFormOutput>;

type RecordForm = {
  form: RecordFormApi;
  /** Null means the moment of saving. */
  loggedAt: number | null;
  setLoggedAt(loggedAt: number | null): void;
  hasChanges: boolean;
  statusRef: RefObject<SubmissionStatus>;
  errorMessage: string | undefined;
  submitSave(): Promise<void>;
  submitDelete(): Promise<void>;
};

/** The current time of day on `day`, or null for today. `day` can come from a link. */
function getInitialTime(day: number | undefined, now: number): number | null {
  if (day === undefined || day === getDayStart(now)) return null;
  const time = setTimeOfDay(day, new Date(now).getHours(), new Date(now).getMinutes());
  return Number.isNaN(time) ? null : time;
}

export function useRecordForm(
  { topic, record }: RecordEditorData,
  day: number | undefined,
): RecordForm {
  const services = useServices();
  const navigation = useNavigation();
  const { numberLocale } = useFormatter();
  const { confirmSave, confirmDeletion } = useRecordFeedback(topic);
  const { submitWrite, statusRef, errorMessage } = useFormSubmission();
  const [recordId] = useState(() => record?.id ?? services.device.createId());
  const [initialTime] = useState(
    () => record?.loggedAt ?? getInitialTime(day, services.clock.getTime()),
  );
  const [loggedAt, setLoggedAt] = useState(initialTime);

  // A field that the topic's type now hides keeps its text, and so is saved unchanged.
  const defaultValue = hasValueField(topic) ? topic.defaultValue : null;
  const initialValue = record ? record.value : defaultValue;
  const requiredFields = { value: hasValueField(topic), note: isNoteRequired(topic) };
  const form = useForm<RecordFormValues, unknown, RecordFormOutput>({
    resolver: zodResolver(createRecordFormSchema(requiredFields, numberLocale)),
    defaultValues: {
      value: initialValue === null ? "" : formatDecimalInput(initialValue, numberLocale),
      note: record?.note ?? "",
    },
  });

  const { isDirty } = useFormState({ control: form.control });

  function closeSheet(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitSave = form.handleSubmit((fields) =>
    submitWrite(
      () => saveRecord(services, { ...fields, id: recordId, topicId: topic.id, loggedAt }),
      (change) => {
        closeSheet();
        confirmSave(change);
      },
    ),
  );

  function submitDelete(): Promise<void> {
    return submitWrite(
      () => deleteRecord(services, recordId),
      (change) => {
        closeSheet();
        confirmDeletion(change);
      },
    );
  }

  return {
    form,
    loggedAt,
    setLoggedAt,
    hasChanges: isDirty || loggedAt !== initialTime,
    statusRef,
    errorMessage,
    submitSave: () => submitSave(),
    submitDelete,
  };
}
