import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./Dialog";

type UnsavedChangesGuardProps = {
  hasChanges: boolean;
  /** True once the form has saved or deleted. A ref, because it navigates before it re-renders. */
  isFinishedRef: RefObject<boolean>;
};

/** Asks before any navigation removes a screen that has unsaved changes. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinishedRef,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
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
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
