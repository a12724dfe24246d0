import { hasValueField, type TopicDraft } from "@meantime/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useIsCompact } from "../../components/useIsCompact";

type TemplateTileProps = { draft: TopicDraft; onPress(): void };

export function TemplateTile({ draft, onPress }: TemplateTileProps): ReactElement {
  const { t } = useTranslation("templates");
  const isGrid = !useIsCompact();
  const align = isGrid ? "center" : "start";
  const caption = hasValueField(draft) ? draft.unit : t("noteOnly");
  return (
    <Touchable
      aria-label={draft.name}
      accessibilityHint={caption}
      onPress={onPress}
      className={`items-center rounded-card border border-controlBorder py-2.5 ${isGrid ? "flex-1 gap-1 px-1" : "w-full flex-row gap-3 px-3"}`}
    >
      <TopicIcon topic={draft} size={40} />
      <View className="max-w-full shrink">
        <AppText variant="label" weight="medium" align={align}>
          {draft.name}
        </AppText>
        <AppText variant="caption" tone="secondary" align={align}>
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}
