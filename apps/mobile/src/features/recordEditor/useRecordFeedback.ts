import { isScheduled, type Topic } from "@meantime/domain";
import { useTranslation } from "react-i18next";

import { useServices } from "../../state/servicesContext";
import { useFormatter } from "../../state/settingsStore";
import { showToast } from "../../state/toastStore";
import { useWriteAction } from "../../state/useWriteAction";
import {
  type RecordChange,
  type SavedRecordChange,
  undoRecordChange,
} from "../../usecases/records";

type RecordFeedback = {
  confirmSave(change: SavedRecordChange): void;
  confirmDeletion(change: RecordChange): void;
};

/** The haptic, and the toast with Undo, that follow a committed change to a record of `topic`. */
export function useRecordFeedback(topic: Topic): RecordFeedback {
  const { t } = useTranslation(["records", "common"]);
  const services = useServices();
  const formatter = useFormatter();
  const runWrite = useWriteAction();

  function showUndoToast(change: RecordChange, message: string, detail?: string): void {
    const undoChange = async (): Promise<void> => {
      await undoRecordChange(services, change);
      showToast({ kind: "success", message: t("toast.undone") });
    };
    const action = { label: t("common:actions.undo"), onPress: () => runWrite(undoChange) };
    showToast({ kind: "success", message, detail, action });
  }

  function getSaveMessage({ record, original }: SavedRecordChange): string {
    if (original) return t("toast.updated");
    if (record.value === null) return t("toast.noteSaved", { name: topic.name });
    return t("toast.saved", {
      name: topic.name,
      value: formatter.formatValue(topic, record.value),
    });
  }

  function getSaveDetail({
    record,
    original,
    previousLoggedAt,
  }: SavedRecordChange): string | undefined {
    const now = services.clock.getTime();
    if (isScheduled(record, now)) {
      return t("toast.scheduled", { time: formatter.formatDayAndTime(record.loggedAt, now) });
    }
    if (original || previousLoggedAt === null) return undefined;
    return t("toast.afterPrevious", {
      duration: formatter.formatDuration(record.loggedAt - previousLoggedAt),
    });
  }

  return {
    confirmSave(change) {
      services.device.playHaptic().catch((error) => services.logError("playHaptic failed", error));
      showUndoToast(change, getSaveMessage(change), getSaveDetail(change));
    },
    confirmDeletion: (change) => showUndoToast(change, t("toast.deleted")),
  };
}
