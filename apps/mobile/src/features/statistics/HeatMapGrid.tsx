import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useIsRightToLeft } from "../../theme/useTheme";

export const DAYS_PER_WEEK = 7;
const CELL_SIZE = 18;

/** A rounded square of 15 units in the cell of the day at `index`. */
function createCellPath(index: number): string {
  const left = Math.floor(index / DAYS_PER_WEEK) * CELL_SIZE + 1.5;
  const top = (index % DAYS_PER_WEEK) * CELL_SIZE + 1.5;
  return `M${left + 3} ${top}h9q3 0 3 3v9q0 3-3 3h-9q-3 0-3-3v-9q0-3 3-3z`;
}

/** A column per week. One path per colour is much quicker to mount than a view per day. */
export function HeatMapGrid({ dayColors }: { dayColors: (string | undefined)[] }): ReactElement {
  const weekCount = Math.ceil(dayColors.length / DAYS_PER_WEEK);
  const scaleX = useIsRightToLeft() ? -1 : 1;
  const createPath = (color: string | undefined): string =>
    dayColors.map((dayColor, index) => (dayColor === color ? createCellPath(index) : "")).join("");

  return (
    <View style={{ aspectRatio: weekCount / DAYS_PER_WEEK, transform: [{ scaleX }] }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${weekCount * CELL_SIZE} ${DAYS_PER_WEEK * CELL_SIZE}`}
      >
        {[...new Set(dayColors)].map((color) => (
          <Path key={color} d={createPath(color)} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
