import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "../components/ErrorState";
import { Screen } from "../components/Screen";
import { NewerDatabaseError } from "../db/database";
import { isStorageFullError } from "../db/storageErrors";

// Neither screen offers to reset the data: the phone may hold the only copy.

function getOpenFailureKey(error: unknown): "newerDatabase" | "storageFull" | "openMessage" {
  if (error instanceof NewerDatabaseError) return "newerDatabase";
  return isStorageFullError(error) ? "storageFull" : "openMessage";
}

export function DatabaseFailureScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <ErrorState
        title={t("errors.openTitle")}
        message={t(`errors.${getOpenFailureKey(error)}`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}

export function RenderFailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <ErrorState title={t("errors.crashTitle")} onRetry={onRetry} />
    </Screen>
  );
}
