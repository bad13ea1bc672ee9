import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '@/components/todo/AddButton';
import { CategoryChips } from '@/components/todo/CategoryChips';
import { TodoList, type TodoListSection } from '@/components/todo/TodoList';
import { useSyncRefreshControl } from '@/components/todo/useSyncRefreshControl';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenScrollView } from '@/components/ui/Screen';
import { todayStrings } from '@/constants/strings/today';
import { todoStrings } from '@/constants/strings/todo';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { countOpenTodos, type TodoGroup } from '@/domain/todos';
import { useSettledRows } from '@/hooks/useSettledRows';
import { openEditor } from '@/navigation/editorRoute';
import type { TodayAgenda } from '@/services/agenda';
import { useToday } from '@/store/deviceState';
import type { CategoryFilter } from '@/types/todos';

import { BacklogLinks } from './BacklogLinks';
import { DayProgress } from './DayProgress';

function toSection({ category, todos }: TodoGroup): TodoListSection {
  const openCount = countOpenTodos(todos);
  const note = openCount > 0 ? todayStrings.formatRemaining(openCount) : todayStrings.groupDone;
  return {
    key: `category/${category.id}`,
    header: { title: category.name, dotColorHex: category.colorHex, note },
    todos,
  };
}

function AllDoneNotice(): ReactNode {
  const { allDoneTitle, allDoneMessage } = todayStrings;
  return <Notice icon="check-all" tone="success" title={allDoneTitle} message={allDoneMessage} style={styles.notice} />;
}

export function TodayContent({ agenda }: { agenda: TodayAgenda }): ReactNode {
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const groups = useSettledRows(agenda.groups);
  const [selection, setSelection] = useState<CategoryFilter>();
  // The selected category may have been deleted since.
  const category = agenda.categories.find(({ id }) => id === selection?.categoryId);
  const categoryFilter = category && groups.length > 0 ? selection : undefined;
  const visibleGroups = category ? groups.filter((group) => group.category.id === category.id) : groups;
  const isAllDone = groups.every((group) => countOpenTodos(group.todos) === 0);
  const addTodo = (): void => openEditor({ screen: 'today', date: today, categoryFilter });

  return (
    <>
      {groups.length > 0 && (
        <View style={styles.summary}>
          <DayProgress groups={agenda.groups} />
          <CategoryChips categories={agenda.categories} filter={categoryFilter} onChange={setSelection} />
        </View>
      )}
      {visibleGroups.length > 0 ? (
        <TodoList
          sections={visibleGroups.map(toSection)}
          scrollResetKey={category?.name}
          ListHeaderComponent={isAllDone ? AllDoneNotice : null}
          ListFooterComponent={<BacklogLinks agenda={agenda} />}
        />
      ) : (
        <ScreenScrollView refreshControl={refreshControl}>
          {category && categoryFilter ? (
            <EmptyState
              icon="filter-variant"
              title={todayStrings.formatNoMatches(category.name)}
              message={todayStrings.noMatchesMessage}
            >
              <Button label={todayStrings.showAll} variant="tinted" onPress={() => setSelection(undefined)} />
            </EmptyState>
          ) : (
            <EmptyState title={todayStrings.emptyTitle} message={todayStrings.emptyMessage}>
              <Button label={todoStrings.add} icon="plus" onPress={addTodo} style={styles.addButton} />
              <BacklogLinks agenda={agenda} />
            </EmptyState>
          )}
        </ScreenScrollView>
      )}
      <AddButton onPress={addTodo} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_MARGIN },
  notice: { marginTop: SPACING.md },
  addButton: { alignSelf: 'center' },
});
