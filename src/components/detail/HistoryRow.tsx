import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { detailStrings } from '@/constants/strings/detail';
import { todoStrings } from '@/constants/strings/todo';
import { SPACING } from '@/constants/theme';
import { formatLongDate } from '@/domain/dateFormat';
import { useCompletion } from '@/hooks/useCompletion';
import { useTodoActions } from '@/hooks/useTodoActions';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';
import type { TodoStatus } from '@/types/todos';

interface Props {
  taskId: string;
  colorHex: string;
  date: IsoDate;
  status: TodoStatus;
}

/** One occurrence of the full history. It can be checked, unchecked or skipped. */
export function HistoryRow({ taskId, colorHex, date, status }: Props): ReactNode {
  const today = useToday();
  const { setSkipped } = useTodoActions();
  const { isDone, toggleDone } = useCompletion({ taskId, occurrenceDate: date }, status === 'done');
  const isSkipped = status === 'skipped';
  const dateLabel = formatLongDate(date, today);
  const skipLabel = isSkipped ? todoStrings.undoSkip : todoStrings.skip;
  const statusLabels = {
    done: commonStrings.done,
    skipped: todoStrings.skipped,
    open: date === today ? detailStrings.dueToday : todoStrings.missed,
  };

  return (
    <View style={styles.row}>
      <Checkbox label={dateLabel} colorHex={colorHex} isChecked={isDone} isDashed={isSkipped} onToggle={toggleDone} />
      <View style={styles.texts}>
        <Text aria-hidden>{dateLabel}</Text>
        <Text variant="caption" color="secondaryText">
          {statusLabels[status]}
        </Text>
      </View>
      {!isDone && (
        <Touchable
          label={`${skipLabel}, ${dateLabel}`}
          onPress={() => void setSkipped(taskId, date, !isSkipped)}
          style={styles.skip}
        >
          <Text variant="control" color="primary" maxFontSizeMultiplier={1.3}>
            {skipLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: SPACING.xs },
  texts: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: 2 },
  skip: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
