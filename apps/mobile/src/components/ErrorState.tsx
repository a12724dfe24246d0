import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAccentPalette } from "../theme/useTheme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = { title?: string; message?: string; onRetry(): void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      palette={useAccentPalette()}
      title={title ?? t("errors.loadTitle")}
      message={message ?? t("errors.loadMessage")}
    >
      <Button label={t("actions.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
