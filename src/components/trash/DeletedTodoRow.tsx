import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorBar } from '@/components/ui/ColorBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { trashStrings } from '@/constants/strings/trash';
import { SPACING } from '@/constants/theme';
import type { DeletedTodo } from '@/services/trash';

/** At or below this number of remaining days, the count is shown as a warning. */
const WARNING_DAY_COUNT = 3;

interface Props {
  todo: DeletedTodo;
  onRestore: (todo: DeletedTodo) => void;
  onErase: (todo: DeletedTodo) => void;
}

export function DeletedTodoRow({ todo, onRestore, onErase }: Props): ReactNode {
  const { title, category, remainingDayCount } = todo;
  return (
    <View testID="deleted-todo-row" style={styles.row}>
      <ColorBar colorHex={category.colorHex} />
      <View accessible style={styles.texts}>
        <Text>{title}</Text>
        <Text variant="caption" color="secondaryText">
          {`${category.name} · `}
          <Text variant="caption" color={remainingDayCount <= WARNING_DAY_COUNT ? 'danger' : 'secondaryText'}>
            {trashStrings.formatDaysLeft(remainingDayCount)}
          </Text>
        </Text>
      </View>
      <IconButton
        label={trashStrings.formatErase(title)}
        icon="delete-forever-outline"
        color="secondaryText"
        onPress={() => onErase(todo)}
      />
      <IconButton
        label={trashStrings.formatRestore(title)}
        icon="arrow-u-left-top"
        color="primary"
        background="primaryTint"
        onPress={() => onRestore(todo)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.md },
  texts: { flex: 1, gap: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.sm },
});
