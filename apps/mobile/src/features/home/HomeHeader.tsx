import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import Search from "lucide-react-native/icons/search";
import Settings2 from "lucide-react-native/icons/settings-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { useNow } from "../../state/clockStore";
import { useFormatter } from "../../state/settingsStore";
import { FONTS } from "../../theme/typography";

/** The name is in Latin letters, and so in Outfit, in every language. */
const WORDMARK_STYLE = { fontFamily: FONTS.bold.fontFamily, fontWeight: "normal" } as const;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(["topics", "common"]);
  const navigation = useNavigation();
  const today = useFormatter().formatDate(useNow(), "longDay");
  return (
    <View className="ps-5 pe-2 pt-2">
      <AppText variant="caption" tone="secondary" className="-mb-1">
        {today}
      </AppText>
      <View className="flex-row items-center">
        <AppText
          role="heading"
          variant="title"
          weight="bold"
          numberOfLines={1}
          style={WORDMARK_STYLE}
          className="flex-1"
        >
          {t("common:appName")}
        </AppText>
        <IconButton
          icon={Search}
          label={t("home.search")}
          onPress={() => navigation.navigate("Search")}
        />
        <IconButton
          icon={Layers}
          label={t("home.categories")}
          onPress={() => navigation.navigate("Categories")}
        />
        <IconButton
          icon={Settings2}
          label={t("home.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}
