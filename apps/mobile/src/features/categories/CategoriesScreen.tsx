import { useNavigation } from "@react-navigation/native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader, ScreenScrollView } from "../../components/Screen";
import { PickerSheet } from "../../components/sheets/PickerSheet";
import { useServices } from "../../state/servicesContext";
import { createCategory } from "../../usecases/categories";
import { CategoryList, CategoryReorderList } from "./CategoryList";
import { CategoryNameForm } from "./CategoryNameForm";
import { useCategoriesAndTopics } from "./useCategoriesAndTopics";

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation(["categories", "common"]);
  const navigation = useNavigation();
  const services = useServices();
  const query = useCategoriesAndTopics();
  const [isCreating, setIsCreating] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const categoryCount = query.data?.categories.length ?? 0;

  async function createAndOpen(name: string): Promise<void> {
    const { id } = await createCategory(services, name);
    setIsCreating(false);
    navigation.navigate("CategoryDetail", { categoryId: id });
  }

  const createButton = (
    <Button label={t("create")} icon={Plus} onPress={() => setIsCreating(true)} />
  );
  const doneButton = (
    <Button label={t("common:actions.done")} onPress={() => setIsReordering(false)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      footer={categoryCount > 0 && (isReordering ? doneButton : createButton)}
    >
      <QueryView query={query}>
        {(data) =>
          categoryCount === 0 ? (
            <EmptyState icon={Layers} title={t("emptyTitle")} message={t("emptyMessage")}>
              {createButton}
            </EmptyState>
          ) : (
            <ScreenScrollView>
              {isReordering ? (
                <CategoryReorderList categories={data.categories} />
              ) : (
                <CategoryList {...data} />
              )}
              {!isReordering && categoryCount > 1 && (
                <Button
                  label={t("reorder")}
                  variant="plain"
                  icon={ArrowUpDown}
                  onPress={() => setIsReordering(true)}
                />
              )}
            </ScreenScrollView>
          )
        }
      </QueryView>
      {isCreating && (
        <PickerSheet title={t("create")} onClose={() => setIsCreating(false)}>
          <CategoryNameForm
            focusesOnOpen
            label={t("name")}
            submitLabel={t("common:actions.save")}
            onSubmit={createAndOpen}
          />
        </PickerSheet>
      )}
    </Screen>
  );
}
