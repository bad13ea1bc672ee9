import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardRow } from '@/components/ui/Card';
import { useScrollPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { toIsoDate } from '@/domain/dates';
import type { HistorySummary } from '@/services/taskDetail';
import type { Todo } from '@/types/todos';

import { HistoryFigures } from './HistoryFigures';
import { HistoryRow } from './HistoryRow';

export function HistoryList({ todo, history }: { todo: Todo; history: HistorySummary }): ReactNode {
  return (
    <FlashList
      data={history.entries}
      keyExtractor={(entry) => String(entry.day)}
      contentContainerStyle={useScrollPadding()}
      ListHeaderComponent={
        <Card style={styles.summary}>
          <Text variant="label" style={styles.title}>
            {todo.title}
          </Text>
          <HistoryFigures history={history} />
        </Card>
      }
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === history.entries.length - 1}>
          <HistoryRow
            taskId={todo.taskId}
            colorHex={todo.category.colorHex}
            date={toIsoDate(item.day)}
            status={item.status}
          />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, marginBottom: SPACING.md },
  title: { textAlign: 'center' },
});
