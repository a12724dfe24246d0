import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppTextInput } from "../../components/AppTextInput";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { useColors } from "../../theme/useTheme";

type SearchFieldProps = { hasText: boolean; onChangeText(text: string): void };

export function SearchField({ hasText, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation("search");
  const { textSecondary } = useColors();
  // The input is uncontrolled, so it is cleared by remounting, which also focuses it.
  const [inputKey, setInputKey] = useState(0);

  function clearText(): void {
    setInputKey(inputKey + 1);
    onChangeText("");
  }

  return (
    <View className="me-1 flex-1 flex-row items-center gap-2 rounded-full border border-controlBorder bg-surface ps-4">
      <Icon icon={Search} size={18} color={textSecondary} />
      <AppTextInput
        key={inputKey}
        role="searchbox"
        aria-label={t("fieldLabel")}
        placeholder={t("placeholder")}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        className="flex-1"
      />
      {hasText && (
        <IconButton icon={X} label={t("clear")} color={textSecondary} onPress={clearText} />
      )}
    </View>
  );
}
