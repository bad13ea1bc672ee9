import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TodoList } from '@/components/todo/TodoList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { formatInteger } from '@/constants/strings/common';
import { searchStrings } from '@/constants/strings/search';
import { todoStrings } from '@/constants/strings/todo';
import type { SearchResult } from '@/services/search';

interface Props {
  result: SearchResult;
  onLoadMore: () => void;
}

export function SearchResults({ result, onLoadMore }: Props): ReactNode {
  const { query, categoryFilter } = result.request;
  const [hasScrolled, setHasScrolled] = useState(false);
  if (result.sections.length === 0) {
    return (
      <ScreenScrollView>
        {query.trim() !== '' || categoryFilter ? (
          <EmptyState icon="magnify" title={searchStrings.noResultsTitle} message={searchStrings.noResultsMessage} />
        ) : (
          <EmptyState title={searchStrings.emptyTitle} message={searchStrings.emptyMessage}>
            <Button label={todoStrings.add} icon="plus" onPress={() => router.navigate('/editor')} />
          </EmptyState>
        )}
      </ScreenScrollView>
    );
  }
  return (
    <TodoList
      testID="search-results"
      showsDates
      scrollResetKey={`${categoryFilter?.categoryId}/${query}`}
      sections={result.sections.map(({ section, matchCount, todos }) => ({
        key: section,
        header: { title: searchStrings.sections[section], note: formatInteger(matchCount) },
        todos,
      }))}
      // Until the user scrolls, a keystroke renders no row outside the viewport.
      drawDistance={hasScrolled ? undefined : 0}
      onScroll={() => setHasScrolled(true)}
      onEndReached={result.hasMore ? onLoadMore : undefined}
    />
  );
}
