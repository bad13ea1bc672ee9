import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/search/SearchField';
import { CategoryChips } from '@/components/todo/CategoryChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { searchStrings } from '@/constants/strings/search';
import { trashStrings } from '@/constants/strings/trash';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { TrashPage, TrashSearch } from '@/services/trash';

import { TrashList } from './TrashList';

interface Props {
  page: TrashPage;
  /** What the controls show. It is ahead of `page.search` while a new page loads. */
  search: TrashSearch;
  onSearchChange: (changes: Partial<TrashSearch>) => void;
  onLoadMore: () => void;
}

export function TrashContent({ page, search, onSearchChange, onLoadMore }: Props): ReactNode {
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
          <SearchField
            label={trashStrings.search}
            query={search.query}
            onChange={(query) => onSearchChange({ query })}
          />
        </View>
        <CategoryChips
          categories={page.categories}
          filter={search.categoryFilter}
          onChange={(categoryFilter) => onSearchChange({ categoryFilter })}
        />
      </View>
      {page.matchCount > 0 ? (
        <TrashList page={page} onLoadMore={onLoadMore} />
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
