import type { LinkingOptions } from "@react-navigation/native";

import type { RootStackParamList } from "./routes";

const URL_PREFIX = "meantime://";

export function createTopicUrl(topicId: string): string {
  return `${URL_PREFIX}topics/${encodeURIComponent(topicId)}`;
}

export function createAddRecordUrl(topicId: string): string {
  return `${createTopicUrl(topicId)}/log`;
}

/** Links only open screens, with Home beneath them. None writes data. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [URL_PREFIX],
  config: {
    initialRouteName: "Home",
    screens: {
      Home: "",
      TopicDetail: "topics/:topicId",
      RecordEditor: { path: "topics/:topicId/log", parse: { day: Number } },
      Categories: "categories",
      Search: "search",
      Settings: "settings",
      Backup: "backup",
      Report: "report",
    },
  },
};
