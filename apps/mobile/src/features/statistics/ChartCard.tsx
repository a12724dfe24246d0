import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";

type ChartCardProps = { title: string; caption?: string; children: ReactNode };

export function ChartCard({ title, caption, children }: ChartCardProps): ReactElement {
  return (
    <Card className="px-4 pt-3.5 pb-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="label" weight="medium" tone="secondary" className="shrink">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="secondary" className="shrink">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
