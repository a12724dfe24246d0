import { MAX_SEARCH_RESULTS, type Topic } from "@meantime/domain";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/AppText";
import { CardSlice } from "../../components/Card";
import { useScrollPadding } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import type { RecordMatch, SearchResults } from "../../usecases/search";
import { RecordResultRow, TopicResultRow } from "./SearchResultRows";

type Section = "topics" | "records";
type Result = { type: "topic"; topic: Topic } | ({ type: "record" } & RecordMatch);
type ListItem =
  | { type: "header"; key: string; section: Section }
  | (Result & { key: string; isFirst: boolean; isLast: boolean });

function buildSectionItems(section: Section, results: Result[]): ListItem[] {
  if (results.length === 0) return [];
  const rows = results.map((result, index) => ({
    ...result,
    key: `${section}:${result.type === "topic" ? result.topic.id : result.record.id}`,
    isFirst: index === 0,
    isLast: index === results.length - 1,
  }));
  return [{ type: "header", key: section, section }, ...rows];
}

function buildListItems({ topics, records }: SearchResults): ListItem[] {
  const topicResults = topics.map((topic): Result => ({ type: "topic", topic }));
  const recordResults = records.map((match): Result => ({ type: "record", ...match }));
  return [
    ...buildSectionItems("topics", topicResults),
    ...buildSectionItems("records", recordResults),
  ];
}

function TruncationNotice(): ReactElement {
  const { t } = useTranslation("search");
  return (
    <AppText variant="caption" tone="secondary" className="px-1 pt-2">
      {t("truncated", { limit: MAX_SEARCH_RESULTS })}
    </AppText>
  );
}

export function SearchResultList({ results }: { results: SearchResults }): ReactElement {
  const { t } = useTranslation("search");
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = buildListItems(results);
  const { query } = results;

  // biome-ignore lint/correctness/useExhaustiveDependencies: each new search starts at the top
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.foldedText]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "header") return <SectionHeader title={t(item.section)} />;
    return (
      <CardSlice isFirst={item.isFirst} isLast={item.isLast} className="px-4">
        <View className={item.isFirst ? "" : "border-border border-t"}>
          {item.type === "topic" ? (
            <TopicResultRow topic={item.topic} query={query} />
          ) : (
            <RecordResultRow record={item.record} topic={item.topic} query={query} />
          )}
        </View>
      </CardSlice>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={results.isTruncated ? <TruncationNotice /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScrollPadding()}
    />
  );
}
