import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { type DayContent, getRowId, selectRows } from './dayContent';
import { HORIZONTAL_MARGIN, type WidgetFamily } from './families';
import { ReplicaRow } from './ReplicaRow';

const TITLE_FONT_SIZE = 13;
const MIN_FONT_SIZE = 4;

/** Removes rows until the rest fit, then scales the last title down. The caller remounts it when `content` changes. */
export function ReplicaList({ content, family }: { content: DayContent; family: WidgetFamily }): ReactNode {
  const [maxRowCount, setMaxRowCount] = useState(family.maxRowCount);
  const [fontSize, setFontSize] = useState(TITLE_FONT_SIZE);
  const { visibleRows, hiddenCount } = selectRows(content, { maxRowCount, includesSubtasks: family.showsDetails });

  function reduceIfOverflowing(list: View | null): void {
    if (!list || list.scrollHeight <= list.clientHeight) return;
    if (maxRowCount > 1) setMaxRowCount(maxRowCount - 1);
    else setFontSize(Math.max(MIN_FONT_SIZE, fontSize - 0.5));
  }

  return (
    <View ref={reduceIfOverflowing} style={styles.list}>
      {visibleRows.map((row) => (
        <ReplicaRow key={getRowId(row)} row={row} date={content.date} family={family} fontSize={fontSize} />
      ))}
      {hiddenCount > 0 && (
        <Text color="secondaryText" style={styles.hiddenCount}>
          +{hiddenCount} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 2 },
  hiddenCount: { paddingLeft: HORIZONTAL_MARGIN, fontSize: 11, lineHeight: 13 },
});
