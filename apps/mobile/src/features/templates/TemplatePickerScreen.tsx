import { hasValueField, TEMPLATE_GROUPS, type TopicDraft } from "@meantime/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../app/routes";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { SectionHeader } from "../../components/SectionHeader";
import { RouteSheet } from "../../components/sheets/RouteSheet";
import { SheetContent } from "../../components/sheets/SheetContent";
import { SheetHeader } from "../../components/sheets/SheetHeader";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useTemplates } from "./useTemplates";

function TemplateTile({ draft, onPress }: { draft: TopicDraft; onPress(): void }): ReactElement {
  const { t } = useTranslation("templates");
  const caption = hasValueField(draft) ? draft.unit : t("noteOnly");
  return (
    <Touchable
      aria-label={draft.name}
      accessibilityHint={caption}
      onPress={onPress}
      className="min-w-[30%] max-w-full grow items-center rounded-card border border-border px-1.5 pt-2.5 pb-2"
    >
      <TopicIcon topic={draft} size={40} />
      <AppText variant="label" weight="medium" align="center" className="pt-1">
        {draft.name}
      </AppText>
      <AppText variant="caption" tone="secondary" align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

export function TemplatePickerScreen({ navigation }: ScreenProps<"TemplatePicker">): ReactElement {
  const { t } = useTranslation(["templates", "topics"]);
  const templates = useTemplates();
  return (
    <RouteSheet>
      <SheetContent
        header={<SheetHeader title={t("title")} onClose={navigation.goBack} />}
        footer={
          <Button
            label={t("topics:home.createTopic")}
            icon={Pencil}
            onPress={() => navigation.replace("TopicEditor", {})}
          />
        }
        onEscape={navigation.goBack}
      >
        <View className="-mt-4">
          {TEMPLATE_GROUPS.map((group) => (
            <View key={group}>
              <SectionHeader title={t(`groups.${group}`)} />
              <View className="flex-row flex-wrap gap-2">
                {templates
                  .filter((template) => template.group === group)
                  .map(({ key, draft }) => (
                    <TemplateTile
                      key={key}
                      draft={draft}
                      onPress={() => navigation.replace("TopicEditor", { templateKey: key })}
                    />
                  ))}
              </View>
            </View>
          ))}
        </View>
      </SheetContent>
    </RouteSheet>
  );
}
