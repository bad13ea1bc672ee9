import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchResults } from '@/components/search/SearchResults';
import { CategoryChips } from '@/components/todo/CategoryChips';
import { Screen } from '@/components/ui/Screen';
import { INITIAL_SEARCH } from '@/constants/search';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useCategoryLabels, useSearchResult } from '@/hooks/queries';
import { useSettledRows } from '@/hooks/useSettledRows';
import type { SearchParameters } from '@/navigation/searchRoute';
import type { SearchRequest } from '@/services/search';

export default function AllTodosScreen(): ReactNode {
  const { focus } = useLocalSearchParams<SearchParameters>();
  const [search, setSearch] = useState<Omit<SearchRequest, 'today'>>(INITIAL_SEARCH);
  const categories = useCategoryLabels();
  const result = useSettledRows(useSearchResult(search));
  const changeSearch = (changes: Partial<SearchRequest>): void =>
    setSearch((current) => ({ ...current, limit: INITIAL_SEARCH.limit, ...changes }));

  return (
    <Screen>
      <View style={styles.controls}>
        <SearchHeader
          query={search.query}
          hasInitialFocus={focus === 'query'}
          onChange={(query) => changeSearch({ query })}
        />
        <CategoryChips
          categories={categories ?? []}
          filter={search.categoryFilter}
          onChange={(categoryFilter) => changeSearch({ categoryFilter })}
        />
      </View>
      {result && <SearchResults result={result} onLoadMore={() => changeSearch({ limit: 2 * result.request.limit })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN },
});
