import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';

import { CardRow } from '@/components/ui/Card';
import { useScrollPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { todoStrings } from '@/constants/strings/todo';
import { trashStrings } from '@/constants/strings/trash';
import { COLOR_BAR_WIDTH, SPACING } from '@/constants/theme';
import { useTrashActions } from '@/hooks/useTrash';
import type { DeletedTodo, TrashPage } from '@/services/trash';

import { DeletedTodoRow } from './DeletedTodoRow';
import { EraseSheet } from './EraseSheet';

const SNACKBAR_CLEARANCE = 56;

/** A virtualized list of deleted to-dos. */
export function TrashList({ page, onLoadMore }: { page: TrashPage; onLoadMore: () => void }): ReactNode {
  const { todos, matchCount, search } = page;
  const { restoreSelection } = useTrashActions();
  const [todoToErase, setTodoToErase] = useState<DeletedTodo | null>(null);
  const scrollPadding = useScrollPadding(SNACKBAR_CLEARANCE);

  const listRef = useRef<FlashListRef<DeletedTodo>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [search.query, search.categoryFilter?.categoryId]);

  function renderItem({ item, index }: ListRenderItemInfo<DeletedTodo>): ReactElement {
    return (
      <CardRow isFirst={index === 0} isLast={index === matchCount - 1} dividerInset={COLOR_BAR_WIDTH + SPACING.md}>
        <DeletedTodoRow todo={item} onRestore={restoreSelection} onErase={setTodoToErase} />
      </CardRow>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={todos}
        renderItem={renderItem}
        keyExtractor={(todo) => todo.taskId}
        ListHeaderComponent={
          <SectionHeader title={todoStrings.formatTodoCount(matchCount)} note={trashStrings.retention} />
        }
        contentContainerStyle={scrollPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={0.5}
        onEndReached={todos.length < matchCount ? onLoadMore : undefined}
      />
      {todoToErase && <EraseSheet selection={todoToErase} onClose={() => setTodoToErase(null)} />}
    </>
  );
}
