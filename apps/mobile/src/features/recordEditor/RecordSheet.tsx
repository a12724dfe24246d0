import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { RouteSheet } from "../../components/sheets/RouteSheet";
import { SheetContent } from "../../components/sheets/SheetContent";
import { SheetHeader } from "../../components/sheets/SheetHeader";
import { TopicIcon } from "../../components/TopicIcon";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import type { RecordEditorData } from "../../usecases/recordEditorData";
import { DateTimePicker } from "./DateTimePicker";
import { RecordFields } from "./RecordFields";
import { TimeChips } from "./TimeChips";
import { useRecordForm } from "./useRecordForm";

function useSubtitle({ topic, record, lastRecord }: RecordEditorData): string {
  const { t } = useTranslation(["records", "common"]);
  const formatter = useFormatter();
  const now = useNow();
  if (record) return t("editor.editing");
  if (!lastRecord) return t("common:noLogsYet");
  const duration = formatter.formatDuration(now - lastRecord.loggedAt);
  if (lastRecord.value === null) return t("editor.lastWithoutValue", { duration });
  return t("editor.last", { value: formatter.formatValue(topic, lastRecord.value), duration });
}

export function RecordSheet({
  data,
  day,
}: {
  data: RecordEditorData;
  day: number | undefined;
}): ReactElement {
  const { t } = useTranslation(["common", "records"]);
  const navigation = useNavigation();
  const subtitle = useSubtitle(data);
  const recordForm = useRecordForm(data, day);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { topic, record } = data;

  function openTimePicker(): void {
    Keyboard.dismiss();
    setIsPickingTime(true);
  }

  const footer = (
    <>
      {recordForm.errorMessage !== undefined && <Banner message={recordForm.errorMessage} />}
      <View className="flex-row flex-wrap gap-2">
        {record && (
          <Button
            label={t("actions.delete")}
            variant="mutedDanger"
            icon={Trash}
            onPress={recordForm.submitDelete}
            className="grow"
          />
        )}
        <Button label={t("actions.save")} onPress={recordForm.submitSave} className="grow-[4]" />
      </View>
    </>
  );

  return (
    <>
      <RouteSheet canSwipeDown={!recordForm.hasChanges}>
        {isPickingTime ? (
          <DateTimePicker
            value={recordForm.loggedAt}
            onChange={recordForm.setLoggedAt}
            onClose={() => setIsPickingTime(false)}
          />
        ) : (
          <SheetContent
            header={
              <SheetHeader
                title={topic.name}
                subtitle={subtitle}
                leading={<TopicIcon topic={topic} />}
                onClose={navigation.goBack}
              />
            }
            footer={footer}
            onEscape={navigation.goBack}
          >
            <TimeChips
              topic={topic}
              value={recordForm.loggedAt}
              onChange={recordForm.setLoggedAt}
              onOpenPicker={openTimePicker}
            />
            <RecordFields data={data} form={recordForm.form} />
          </SheetContent>
        )}
      </RouteSheet>
      <UnsavedChangesGuard hasChanges={recordForm.hasChanges} statusRef={recordForm.statusRef} />
    </>
  );
}
