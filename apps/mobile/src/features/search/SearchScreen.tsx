import { parseSearchQuery, type SearchQuery } from "@meantime/domain";
import { keepPreviousData } from "@tanstack/react-query";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { Screen, ScreenHeader } from "../../components/Screen";
import { useFormatter } from "../../state/settingsStore";
import { useDatabaseQuery } from "../../state/useDatabaseQuery";
import { loadSearchResults } from "../../usecases/search";
import { SearchField } from "./SearchField";
import { SearchResultList } from "./SearchResultList";

function SearchResultsView({ searchQuery }: { searchQuery: SearchQuery }): ReactElement {
  const { t } = useTranslation("search");
  const query = useDatabaseQuery(
    ["search", searchQuery],
    (executor) => loadSearchResults(executor, searchQuery),
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryView query={query}>
      {(results) =>
        results.topics.length + results.records.length > 0 ? (
          <SearchResultList results={results} />
        ) : (
          <EmptyState icon={SearchX} title={t("noMatches")} message={t("noMatchesMessage")} />
        )
      }
    </QueryView>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation("search");
  const [text, setText] = useState("");
  const searchQuery = parseSearchQuery(text, useFormatter().numberLocale);
  return (
    <Screen
      header={
        <ScreenHeader>
          <SearchField hasText={text !== ""} onChangeText={setText} />
        </ScreenHeader>
      }
    >
      {searchQuery ? (
        <SearchResultsView searchQuery={searchQuery} />
      ) : (
        <EmptyState icon={Search} title={t("promptTitle")} message={t("promptMessage")} />
      )}
    </Screen>
  );
}
