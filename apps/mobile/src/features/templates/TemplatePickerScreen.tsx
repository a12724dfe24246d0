import { TEMPLATE_GROUPS } from "@meantime/domain";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { SectionHeader } from "../../components/SectionHeader";
import { RouteSheet } from "../../components/sheets/RouteSheet";
import { SheetContent } from "../../components/sheets/SheetContent";
import { SheetHeader } from "../../components/sheets/SheetHeader";
import { TemplateTile } from "./TemplateTile";
import { useTemplates } from "./useTemplates";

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
