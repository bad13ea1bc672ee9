import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { CategoryChips } from '@/components/todo/CategoryChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { searchStrings } from '@/constants/strings/search';
import { trashStrings } from '@/constants/strings/trash';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useTrashPage } from '@/hooks/useTrash';
import type { TrashSearch } from '@/services/trash';

import { TrashList } from './TrashList';

const INITIAL_ROW_LIMIT = 50;

export function TrashContent(): ReactNode {
  const [search, setSearch] = useState<TrashSearch>({ query: '', categoryFilter: undefined });
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const page = useTrashPage(search, rowLimit);

  function changeSearch(changes: Partial<TrashSearch>): void {
    setSearch((current) => ({ ...current, ...changes }));
    setRowLimit(INITIAL_ROW_LIMIT);
  }

  if (!page) return null;
  if (page.totalCount === 0) {
    return (
      <ScreenScrollView>
        <EmptyState icon="trash-can-outline" title={trashStrings.emptyTitle} message={trashStrings.emptyMessage} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField label={trashStrings.search} query={search.query} onChange={(query) => changeSearch({ query })} />
        </View>
        <CategoryChips
          categories={page.categories}
          filter={search.categoryFilter}
          onChange={(categoryFilter) => changeSearch({ categoryFilter })}
        />
      </View>
      {page.matchCount > 0 ? (
        <TrashList page={page} onLoadMore={() => setRowLimit(2 * page.todos.length)} />
      ) : (
        <ScreenScrollView>
          <EmptyState icon="magnify" title={searchStrings.noResultsTitle} message={searchStrings.noResultsMessage} />
        </ScreenScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN },
  searchRow: { flexDirection: 'row', marginBottom: SPACING.sm },
});
