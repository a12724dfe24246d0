import { joinFacts } from "@meantime/i18n";
import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { Card } from "./Card";

type StatTileProps = {
  label: string;
  value: string;
  /** For screen readers, where that differs from `value`. */
  spokenValue?: string;
  detail?: string;
  /** The tiles in a full row. A tile whose text needs more room takes it, and the row wraps. */
  columnCount?: 2 | 3;
};

/** One figure. Place tiles in a `flex-row flex-wrap gap-2` view. */
export function StatTile({
  label,
  value,
  spokenValue = value,
  detail,
  columnCount = 2,
}: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      aria-label={joinFacts([label, spokenValue, detail])}
      className={`max-w-full grow px-3.5 py-3 ${columnCount === 2 ? "min-w-[48.5%]" : "min-w-[26%]"}`}
    >
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
      <AppText variant="figure" weight="semibold">
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      )}
    </Card>
  );
}
