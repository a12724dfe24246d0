import type { ReactElement } from "react";

import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { CloudBackupBanner } from "../backup/CloudBackupBanner";
import { EmptyHome } from "./EmptyHome";
import { HomeHeader } from "./HomeHeader";
import { TopicList } from "./TopicList";
import { useTopicSections } from "./useTopicSections";

export function HomeScreen(): ReactElement {
  const sectionsQuery = useTopicSections();
  return (
    <Screen header={<HomeHeader />}>
      <CloudBackupBanner />
      <QueryView query={sectionsQuery}>
        {(sections) => (sections.length === 0 ? <EmptyHome /> : <TopicList sections={sections} />)}
      </QueryView>
    </Screen>
  );
}
