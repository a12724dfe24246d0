import { zodResolver } from "@hookform/resolvers/zod";
import {
  createTopicFormSchema,
  formatDecimalInput,
  type TopicDraft,
  type TopicFormOutput,
  type TopicFormValues,
} from "@meantime/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { RefObject } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "../../state/servicesContext";
import { useFormatter } from "../../state/settingsStore";
import { showToast } from "../../state/toastStore";
import { type SubmissionStatus, useFormSubmission } from "../../state/useFormSubmission";
import { deleteTopic, saveTopic } from "../../usecases/topics";

type TopicFormState = {
  form: UseFormReturn<TopicFormValues, unknown, TopicFormOutput>;
  statusRef: RefObject<SubmissionStatus>;
  errorMessage: string | undefined;
  submitSave(): Promise<void>;
  submitDelete(id: string): Promise<void>;
};

/** `topicId` is null for a new topic. */
export function useTopicForm(topicId: string | null, initialDraft: TopicDraft): TopicFormState {
  const { t } = useTranslation("topics");
  const services = useServices();
  const navigation = useNavigation();
  const { numberLocale } = useFormatter();
  const { submitWrite, statusRef, errorMessage } = useFormSubmission();
  const { defaultValue, templateKey, unit, name } = initialDraft;

  const form = useForm<TopicFormValues, unknown, TopicFormOutput>({
    resolver: zodResolver(createTopicFormSchema(numberLocale)),
    defaultValues: {
      ...initialDraft,
      defaultValue: defaultValue === null ? "" : formatDecimalInput(defaultValue, numberLocale),
    },
  });

  function returnHome(): void {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo("Home"));
  }

  const submitSave = form.handleSubmit((fields) => {
    const draft = { ...fields, templateKey: fields.unit === unit ? templateKey : null };
    return submitWrite(
      () => saveTopic(services, topicId ?? services.device.createId(), draft),
      returnHome,
    );
  });

  function submitDelete(id: string): Promise<void> {
    return submitWrite(
      () => deleteTopic(services, id),
      () => {
        returnHome();
        showToast({ kind: "success", message: t("editor.deleted", { name }) });
      },
    );
  }

  return { form, statusRef, errorMessage, submitSave: () => submitSave(), submitDelete };
}
