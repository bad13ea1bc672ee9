import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';

import { CardRow } from '@/components/ui/Card';
import { useScrollPadding } from '@/components/ui/Screen';
import { SectionHeader, type SectionHeaderProps } from '@/components/ui/SectionHeader';
import { ADD_BUTTON_SIZE } from '@/constants/theme';
import { closeSwipedRow } from '@/store/swipedRow';
import type { Todo } from '@/types/todos';

import { TodoRow } from './TodoRow';
import { useSyncRefreshControl } from './useSyncRefreshControl';

export interface TodoListSection {
  key: string;
  header: SectionHeaderProps;
  todos: Todo[];
}

type ListItem =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'todo'; key: string; todo: Todo; isFirst: boolean; isLast: boolean };

type ForwardedProps =
  'ListHeaderComponent' | 'ListFooterComponent' | 'drawDistance' | 'onEndReached' | 'onScroll' | 'testID';

interface Props extends Pick<FlashListProps<ListItem>, ForwardedProps> {
  sections: TodoListSection[];
  /** Whether the list mixes dates, so that each row names its own. */
  showsDates?: boolean;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
}

const DRAW_DISTANCE = 250;
/** By default the list fills its viewport two rows at a time, with a layout pass for each pair. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 16 };

function flattenSections(sections: TodoListSection[]): ListItem[] {
  return sections.flatMap(({ key, header, todos }): ListItem[] => [
    { type: 'header', key, header },
    ...todos.map((todo, index): ListItem => ({
      type: 'todo',
      key: todo.key,
      todo,
      isFirst: index === 0,
      isLast: index === todos.length - 1,
    })),
  ]);
}

/** A virtualized list of to-dos. Its last row scrolls clear of the add button and the snackbar. */
export function TodoList({ sections, showsDates = false, scrollResetKey, ...listProps }: Props): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'header') return <SectionHeader {...item.header} />;
    return (
      <CardRow isFirst={item.isFirst} isLast={item.isLast}>
        <TodoRow todo={item.todo} showsDate={showsDates} />
      </CardRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={flattenSections(sections)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={useScrollPadding(ADD_BUTTON_SIZE)}
      // Otherwise the list scrolls along with a checked row that moves to the end of its group.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useSyncRefreshControl()}
      onScrollBeginDrag={closeSwipedRow}
      // The first frame does not wait for the rows outside the viewport.
      drawDistance={isLoaded ? DRAW_DISTANCE : 0}
      overrideProps={FIRST_RENDER_OPTIONS}
      onLoad={() => setIsLoaded(true)}
      onEndReachedThreshold={0.5}
      {...listProps}
    />
  );
}
