import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { SubmissionStatus } from "../state/useFormSubmission";
import { ConfirmDialog } from "./Dialog";

/** iOS cannot dismiss a route while the dialog above it is still being dismissed. */
const DIALOG_DISMISSAL_MS = Platform.OS === "ios" ? 500 : 0;

type UnsavedChangesGuardProps = {
  hasChanges: boolean;
  /** A ref, because a form that has saved navigates before it re-renders. */
  statusRef: RefObject<SubmissionStatus>;
};

/** Asks before any navigation removes a screen that has unsaved changes. */
export function UnsavedChangesGuard({
  hasChanges,
  statusRef,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    // A running write cannot be discarded. The form closes when it succeeds.
    if (statusRef.current === "succeeded") navigation.dispatch(data.action);
    else if (statusRef.current === "idle") setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title={t("unsavedChanges.title")}
      message={t("unsavedChanges.message")}
      confirmLabel={t("actions.discard")}
      cancelLabel={t("actions.keepEditing")}
      isDestructive
      onConfirm={() => {
        setPendingAction(null);
        setTimeout(() => navigation.dispatch(pendingAction), DIALOG_DISMISSAL_MS);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
