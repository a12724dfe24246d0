import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, type RefObject, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomFade } from "../../components/BottomFade";
import { Button } from "../../components/Button";
import { FloatingButton } from "../../components/FloatingButton";
import { SectionHeader } from "../../components/SectionHeader";
import type { TopicSection, TopicSummary } from "../../usecases/topicSummaries";
import { TopicCard } from "./TopicCard";

/** The height that the floating button covers. */
const BOTTOM_CLEARANCE = 96;

type ListItem =
  | { type: "header"; key: string; categoryName: string | undefined }
  | { type: "topic"; key: string; summary: TopicSummary };

function toListItems({ category, summaries }: TopicSection): ListItem[] {
  return [
    { type: "header", key: `category:${category?.id}`, categoryName: category?.name },
    ...summaries.map((summary) => ({ type: "topic" as const, key: summary.topic.id, summary })),
  ];
}

function ListRow({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation();
  if (item.type === "topic") return <TopicCard summary={item.summary} />;
  return (
    <View className="-mt-2">
      <SectionHeader title={item.categoryName ?? t("uncategorised")} />
    </View>
  );
}

/** Brings a topic that has just been created into view. */
function useScrollToNewTopic(items: ListItem[]): RefObject<FlashListRef<ListItem> | null> {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const previousItemsRef = useRef(items);
  useEffect(() => {
    const previousKeys = new Set(previousItemsRef.current.map(({ key }) => key));
    previousItemsRef.current = items;
    const index = items.findIndex(({ type, key }) => type === "topic" && !previousKeys.has(key));
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [items]);
  return listRef;
}

export function TopicList({ sections }: { sections: TopicSection[] }): ReactElement {
  const { t } = useTranslation("topics");
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const items = sections.flatMap(toListItems);
  const listRef = useScrollToNewTopic(items);
  const canReorder = sections.some((section) => section.summaries.length > 1);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <ListRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + BOTTOM_CLEARANCE }}
        ListFooterComponent={
          canReorder ? (
            <Button
              label={t("home.reorder")}
              variant="plain"
              icon={ArrowUpDown}
              onPress={() => navigation.navigate("ReorderTopics")}
            />
          ) : null
        }
      />
      <BottomFade height={bottom + BOTTOM_CLEARANCE} />
      <FloatingButton
        label={t("home.newTopic")}
        icon={Plus}
        bottom={bottom + 16}
        onPress={() => navigation.navigate("TemplatePicker")}
      />
    </>
  );
}
