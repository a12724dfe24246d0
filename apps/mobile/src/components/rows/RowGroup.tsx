import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../Card";

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-4">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? "border-border border-t" : ""}>{row}</View>
      ))}
    </Card>
  );
}
