import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/Dialog";
import { IconButton } from "../../components/IconButton";
import { countTopicRecords } from "../../repositories/recordRepository";
import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import { useColors } from "../../theme/useTheme";

type DeleteTopicButtonProps = { topicId: string; name: string; onConfirm(): void };

export function DeleteTopicButton({
  topicId,
  name,
  onConfirm,
}: DeleteTopicButtonProps): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const { database } = useServices();
  const { danger } = useColors();
  const runWrite = useWriteAction();
  // The dialog is open while the count is known.
  const [recordCount, setRecordCount] = useState<number | null>(null);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("editor.delete")}
        color={danger}
        onPress={() => runWrite(() => countTopicRecords(database, topicId).then(setRecordCount))}
      />
      {recordCount !== null && (
        <ConfirmDialog
          title={t("editor.deleteTitle", { name })}
          message={
            recordCount === 0
              ? t("editor.deleteEmptyMessage")
              : t("editor.deleteMessage", { count: recordCount })
          }
          confirmLabel={t("common:actions.delete")}
          isDestructive
          onConfirm={() => {
            setRecordCount(null);
            onConfirm();
          }}
          onCancel={() => setRecordCount(null)}
        />
      )}
    </>
  );
}
