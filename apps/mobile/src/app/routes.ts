import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type RootStackParamList = {
  Home: undefined;
  TemplatePicker: undefined;
  /** Edits `topicId`, or creates a topic, optionally from `templateKey` or in `categoryId`. */
  TopicEditor: { topicId?: string; templateKey?: string; categoryId?: string };
  ReorderTopics: undefined;
  /** Opens the timeline at `recordId` and highlights it. */
  TopicDetail: { topicId: string; recordId?: string };
  /** Edits `recordId`, or adds a record, optionally on the day that starts at `day`. */
  RecordEditor: { topicId: string; recordId?: string; day?: number };
  Categories: undefined;
  CategoryDetail: { categoryId: string };
  Search: undefined;
  Settings: undefined;
  Backup: undefined;
  Report: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
