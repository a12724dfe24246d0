import Delete from "lucide-react-native/icons/delete";
import Diff from "lucide-react-native/icons/diff";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { useColors, useIsRightToLeft } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** In a shorter window, keys shrink to a 44-point target so that the whole pad stays visible. */
const MIN_TALL_WINDOW_HEIGHT = 760;

type Digit = "0" | "1" | "2" | "3" | "4" | "5" | "6" | "7" | "8" | "9";
export type PadKey = Digit | "." | "," | "backspace" | "sign" | "clear";

type NumberPadProps = {
  /** Omit it for whole, positive numbers: the pad then has no separator and no sign. */
  decimalSeparator?: "." | ",";
  onKeyPress(key: PadKey): void;
};

function getKeyRows(decimalSeparator: NumberPadProps["decimalSeparator"]): PadKey[][] {
  if (!decimalSeparator) {
    return [
      ["1", "2", "3"],
      ["4", "5", "6"],
      ["7", "8", "9"],
      ["clear", "0", "backspace"],
    ];
  }
  return [
    ["1", "2", "3", "backspace"],
    ["4", "5", "6", "sign"],
    ["7", "8", "9", "clear"],
    [decimalSeparator, "0"],
  ];
}

export function NumberPad({ decimalSeparator, onKeyPress }: NumberPadProps): ReactElement {
  const { t } = useTranslation();
  const { textSecondary } = useColors();
  // Keypads read left to right in right-to-left languages too.
  const rowClass = useIsRightToLeft() ? "flex-row-reverse" : "flex-row";
  const heightClass =
    useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? "h-[38px]" : "h-[52px]";
  const labels: Partial<Record<PadKey, string>> = {
    backspace: t("numberPad.backspace"),
    sign: t("numberPad.sign"),
    clear: t("numberPad.clear"),
    ".": t("numberPad.decimalSeparator"),
    ",": t("numberPad.decimalSeparator"),
  };

  function renderFace(key: PadKey): ReactNode {
    if (key === "backspace") return <Icon icon={Delete} color={textSecondary} />;
    if (key === "sign") return <Icon icon={Diff} size={20} color={textSecondary} />;
    return (
      <AppText variant="heading" weight="medium" tone={key === "clear" ? "secondary" : "primary"}>
        {key === "clear" ? "C" : key}
      </AppText>
    );
  }

  return (
    <View className="-m-[3px]">
      {getKeyRows(decimalSeparator).map((row) => (
        <View key={row[0]} className={rowClass}>
          {row.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              onPress={() => onKeyPress(key)}
              className={`p-[3px] ${key === "0" && decimalSeparator ? "grow basis-3/4" : "grow basis-1/4"}`}
            >
              <View
                className={`items-center justify-center rounded-control bg-surfaceMuted ${heightClass}`}
              >
                {renderFace(key)}
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
