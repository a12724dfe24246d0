import type { Category, Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ReorderButtons } from "../../components/rows/ReorderButtons";
import { RowGroup } from "../../components/rows/RowGroup";
import { ROW_CLASSES, RowLabel } from "../../components/rows/RowLabel";
import { TopicIcon } from "../../components/TopicIcon";
import { Touchable } from "../../components/Touchable";
import { useServices } from "../../state/servicesContext";
import { useWriteAction } from "../../state/useWriteAction";
import { useColors } from "../../theme/useTheme";
import { reorderCategories } from "../../usecases/categories";
import type { CategoriesAndTopics } from "./useCategoriesAndTopics";

const MAX_PREVIEW_TOPIC_COUNT = 6;

function CategoryCard({ category, topics }: { category: Category; topics: Topic[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textSecondary } = useColors();
  const topicCount = t("topicCount", { count: topics.length });
  return (
    <Card>
      <Touchable
        aria-label={category.name}
        aria-valuetext={topicCount}
        onPress={() => navigation.navigate("CategoryDetail", { categoryId: category.id })}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="figure" weight="semibold">
              {category.name}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {topicCount}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={18} color={textSecondary} isDirectional />
        </View>
        {topics.length > 0 && (
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {topics.slice(0, MAX_PREVIEW_TOPIC_COUNT).map((topic) => (
              <View key={topic.id} className="max-w-full flex-row items-center gap-1.5">
                <TopicIcon topic={topic} size={28} />
                <AppText variant="label" numberOfLines={1} className="shrink">
                  {topic.name}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </Touchable>
    </Card>
  );
}

export function CategoryList({ categories, topics }: CategoriesAndTopics): ReactElement {
  return (
    <View className="gap-2">
      {categories.map((category) => (
        <CategoryCard
          key={category.id}
          category={category}
          topics={topics.filter((topic) => topic.categoryId === category.id)}
        />
      ))}
    </View>
  );
}

export function CategoryReorderList({ categories }: { categories: Category[] }): ReactElement {
  const services = useServices();
  const runWrite = useWriteAction();
  const categoryIds = categories.map(({ id }) => id);
  return (
    <RowGroup>
      {categories.map(({ id, name }, index) => (
        <View key={id} className={ROW_CLASSES}>
          <RowLabel label={name} />
          <ReorderButtons
            name={name}
            ids={categoryIds}
            index={index}
            onReorder={(orderedIds) => runWrite(() => reorderCategories(services, orderedIds))}
          />
        </View>
      ))}
    </RowGroup>
  );
}
