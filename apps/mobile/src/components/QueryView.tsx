import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../theme/useTheme";
import { ErrorState } from "./ErrorState";

/** Most queries finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { textSecondary } = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="min-h-40 grow items-center justify-center">
      {isSpinnerVisible && <ActivityIndicator aria-label={t("loading")} color={textSecondary} />}
    </View>
  );
}

type QueryViewProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
};

/** Renders the loading and error states of `query`, or `children` with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
