import Layers from "lucide-react-native/icons/layers";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { MissingItemRedirect } from "../../components/MissingItemRedirect";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader } from "../../components/Screen";
import { CategoryActions } from "./CategoryActions";
import { CategoryTimeline } from "./CategoryTimeline";
import { CategoryTopicsSheet } from "./CategoryTopicsSheet";
import { type CategoriesAndTopics, useCategoriesAndTopics } from "./useCategoriesAndTopics";

export function CategoryDetailScreen({
  route,
  navigation,
}: ScreenProps<"CategoryDetail">): ReactElement {
  const { t } = useTranslation("categories");
  const { categoryId } = route.params;
  const query = useCategoriesAndTopics(categoryId);
  const [isChoosingTopics, setIsChoosingTopics] = useState(false);
  const category = query.data?.categories.find(({ id }) => id === categoryId);
  const categoryTopics =
    query.data?.topics.filter((topic) => topic.categoryId === categoryId) ?? [];

  function renderContent({ topics }: CategoriesAndTopics): ReactElement {
    if (!category) return <MissingItemRedirect message={t("missing")} />;
    if (categoryTopics.length > 0) return <CategoryTimeline topics={categoryTopics} />;
    return (
      <EmptyState icon={Layers} title={t("noTopicsTitle")} message={t("noTopicsMessage")}>
        {topics.length > 0 ? (
          <Button label={t("chooseTopics")} onPress={() => setIsChoosingTopics(true)} />
        ) : (
          <Button
            label={t("createTopic")}
            onPress={() => navigation.navigate("TopicEditor", { categoryId: category.id })}
          />
        )}
      </EmptyState>
    );
  }

  const header = (
    <ScreenHeader title={category?.name}>
      {categoryTopics.length > 0 && (
        <IconButton
          icon={ListChecks}
          label={t("chooseTopics")}
          onPress={() => setIsChoosingTopics(true)}
        />
      )}
      {category && <CategoryActions category={category} />}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>{renderContent}</QueryView>
      {isChoosingTopics && query.data && (
        <CategoryTopicsSheet
          {...query.data}
          categoryId={categoryId}
          onClose={() => setIsChoosingTopics(false)}
        />
      )}
    </Screen>
  );
}
