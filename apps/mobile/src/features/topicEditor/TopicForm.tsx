import type { TopicDraft } from "@meantime/domain";
import type { ReactElement } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { ReminderSection } from "../reminders/ReminderSection";
import { DeleteTopicButton } from "./DeleteTopicButton";
import { IdentitySection } from "./IdentitySection";
import { RecordTypeSection } from "./RecordTypeSection";
import { useTopicForm } from "./useTopicForm";

type TopicFormProps = { topicId: string | null; initialDraft: TopicDraft };

export function TopicForm({ topicId, initialDraft }: TopicFormProps): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const { form, statusRef, errorMessage, submitSave, submitDelete } = useTopicForm(
    topicId,
    initialDraft,
  );
  const { isDirty } = useFormState({ control: form.control });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader title={t(topicId ? "editor.editTitle" : "editor.newTitle")}>
            {topicId && (
              <DeleteTopicButton
                topicId={topicId}
                name={initialDraft.name}
                onConfirm={() => submitDelete(topicId)}
              />
            )}
          </ScreenHeader>
        }
        footer={
          <>
            {errorMessage !== undefined && <Banner message={errorMessage} />}
            <Button label={t("common:actions.save")} onPress={submitSave} />
          </>
        }
      >
        <ScreenScrollView>
          <IdentitySection />
          <RecordTypeSection />
          <View className="pt-3">
            <ReminderSection />
          </View>
        </ScreenScrollView>
      </Screen>
      <UnsavedChangesGuard hasChanges={isDirty} statusRef={statusRef} />
    </FormProvider>
  );
}
