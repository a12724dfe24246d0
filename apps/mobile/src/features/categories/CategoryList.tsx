import type { Category, Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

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

const MAX_ICON_COUNT = 3;

function CategoryLink({ category, topics }: { category: Category; topics: Topic[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { textSecondary } = useColors();
  const topicCount = t("topicCount", { count: topics.length });
  return (
    <Touchable
      aria-label={category.name}
      aria-valuetext={topicCount}
      onPress={() => navigation.navigate("CategoryDetail", { categoryId: category.id })}
      className={ROW_CLASSES}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <RowLabel label={category.name} hint={topicCount} />
        <View className="flex-row gap-1">
          {topics.slice(0, MAX_ICON_COUNT).map((topic) => (
            <TopicIcon key={topic.id} topic={topic} size={32} />
          ))}
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color={textSecondary} isDirectional />
    </Touchable>
  );
}

export function CategoryList({ categories, topics }: CategoriesAndTopics): ReactElement {
  return (
    <RowGroup>
      {categories.map((category) => (
        <CategoryLink
          key={category.id}
          category={category}
          topics={topics.filter((topic) => topic.categoryId === category.id)}
        />
      ))}
    </RowGroup>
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
