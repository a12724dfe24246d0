import { parseDecimal, type Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { AppTextInput } from "../../components/AppTextInput";
import { useFormatter } from "../../state/settingsStore";
import type { TextVariant } from "../../theme/typography";
import { useColors } from "../../theme/useTheme";

const PLACEHOLDER = "0";

function getVariant(characterCount: number): TextVariant {
  if (characterCount <= 7) return "display";
  return characterCount <= 10 ? "headline" : "heading";
}

type ValueFieldProps = { topic: Topic; text: string; onChangeText(text: string): void };

/** A real text input, so that pasting and hardware keyboards work; the app's pad feeds it. */
export function ValueField({ topic, text, onChangeText }: ValueFieldProps): ReactElement {
  const { t } = useTranslation("records");
  const formatter = useFormatter();
  const { outline } = useColors();
  const variant = getVariant(text.length);
  const unit = formatter.formatUnit(topic, parseDecimal(text, formatter.numberLocale) ?? 0);
  return (
    <View className="min-h-[72px] flex-row flex-wrap content-center items-baseline justify-center gap-x-1">
      <View className="max-w-full">
        {/* Invisible: it gives the input the width of its text. */}
        <AppText
          aria-hidden
          variant={variant}
          weight="semibold"
          numberOfLines={1}
          className="min-w-11 px-1.5 py-1 opacity-0"
        >
          {text || PLACEHOLDER}
        </AppText>
        <AppTextInput
          aria-label={t("editor.value")}
          value={text}
          onChangeText={onChangeText}
          placeholder={PLACEHOLDER}
          placeholderTextColor={outline}
          showSoftInputOnFocus={false}
          selectTextOnFocus
          autoCorrect={false}
          variant={variant}
          weight="semibold"
          align="center"
          className="absolute size-full py-0"
          style={{ writingDirection: "ltr" }}
        />
      </View>
      {unit !== "" && (
        <AppText variant="figure" weight="medium" tone="secondary">
          {unit}
        </AppText>
      )}
    </View>
  );
}
