import type { ExportContext } from "../exportContext";
import type { TopicData } from "../topicData";
import { type Column, getTextColumnWidth } from "./cells";

/** `categoryName` is null for an uncategorised topic. */
export type SheetTopic = TopicData & { categoryName: string | null };

/** The topic and category columns that both sheets start with. */
export function createTopicColumns(topics: SheetTopic[], { t }: ExportContext): Column[] {
  return [
    {
      header: t("columns.topic"),
      width: getTextColumnWidth(topics.map(({ topic }) => topic.name)),
    },
    {
      header: t("topics:editor.category"),
      width: getTextColumnWidth(topics.map(({ categoryName }) => categoryName ?? "")),
    },
  ];
}
