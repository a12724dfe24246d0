import LayoutGrid from "lucide-react-native/icons/layout-grid";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { FieldError } from "../../components/FieldError";
import { IconButton } from "../../components/IconButton";
import { QueryView } from "../../components/QueryView";
import { OptionRow } from "../../components/rows/OptionRow";
import { RowGroup } from "../../components/rows/RowGroup";
import { Screen, ScreenScrollView } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { TopicIcon } from "../../components/TopicIcon";
import { useBackButton } from "../../components/useBackButton";
import { allowsSeveralTopics } from "../../usecases/widgets/widgetConfigs";
import type { WidgetIdentity } from "../../usecases/widgets/widgetContent";
import { useWidgetConfiguration } from "./useWidgetConfiguration";

type WidgetConfigurationScreenProps = {
  widget: WidgetIdentity;
  /** With "cancel", Android discards a widget that is being added. */
  onClose(result: "ok" | "cancel"): void;
};

/** The launcher opens this in an activity of its own, outside the app's navigation. */
export function WidgetConfigurationScreen({
  widget,
  onClose,
}: WidgetConfigurationScreenProps): ReactElement {
  const { t } = useTranslation(["widgets", "common"]);
  const { query, selectedIds, errorMessage, toggleTopic, saveSelection } = useWidgetConfiguration(
    widget,
    () => onClose("ok"),
  );
  const isMultiple = allowsSeveralTopics(widget.kind);
  const cancelConfiguration = (): void => onClose("cancel");
  // The main navigator shares this runtime and would otherwise consume the press.
  useBackButton(cancelConfiguration);

  const header = (
    <View className="min-h-16 flex-row items-center gap-1 py-2 ps-1 pe-3">
      <IconButton icon={X} label={t("common:actions.cancel")} onPress={cancelConfiguration} />
      <AppText role="heading" variant="figure" weight="semibold" className="flex-1">
        {t(`picker.${widget.kind}.label`)}
      </AppText>
    </View>
  );
  const footer = Boolean(query.data?.topics.length) && (
    <>
      <FieldError error={errorMessage} align="center" />
      <Button
        label={t("common:actions.save")}
        disabled={selectedIds.length === 0}
        onPress={saveSelection}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {({ topics }) =>
          topics.length === 0 ? (
            <EmptyState icon={LayoutGrid} title={t("noTopicsTitle")} message={t("noTopicsMessage")}>
              <Button label={t("common:actions.close")} onPress={cancelConfiguration} />
            </EmptyState>
          ) : (
            <ScreenScrollView>
              <SectionHeader title={t(isMultiple ? "chooseTopics" : "chooseTopic")} />
              <RowGroup>
                {topics.map((topic) => (
                  <OptionRow
                    key={topic.id}
                    label={topic.name}
                    leading={<TopicIcon topic={topic} size={36} />}
                    selection={isMultiple ? "multiple" : "single"}
                    isSelected={selectedIds.includes(topic.id)}
                    onPress={() => toggleTopic(topic.id)}
                  />
                ))}
              </RowGroup>
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}
