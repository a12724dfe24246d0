import type { ReactElement } from "react";

import type { TextVariant } from "../theme/typography";
import { AppText } from "./AppText";

type ValueTextProps = { number: string; unit: string; variant: TextVariant };

/** A formatted number, with its unit smaller and quieter beside it. */
export function ValueText({ number, unit, variant }: ValueTextProps): ReactElement {
  return (
    <AppText variant={variant} weight="semibold" className="shrink">
      {number}
      {unit !== "" && (
        <AppText isNested variant={variant === "headline" ? "figure" : "label"} tone="secondary">
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
