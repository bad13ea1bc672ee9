import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { DRAGGABLE_LIST_PROPS, DraggableCardRow } from '@/components/ui/DraggableCardRow';
import { DragHandle } from '@/components/ui/DragHandle';
import { EmptyState } from '@/components/ui/EmptyState';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { useScrollPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { categoryStrings } from '@/constants/strings/categories';
import { SPACING } from '@/constants/theme';
import { applyAlpha } from '@/domain/colors';
import { useCategoryActions } from '@/hooks/useCategoryActions';
import type { CategorySummary } from '@/services/categories';

interface Props {
  /** The last one is Uncategorized. */
  categories: CategorySummary[];
  onEdit: (category: CategorySummary) => void;
  onCreate: () => void;
}

/** The drag gesture leaves this much of the leading edge to the swipe that goes back. */
const BACK_GESTURE_WIDTH = 48;

function CategoryContent({ name, colorHex, openCount }: CategorySummary): ReactNode {
  return (
    <View style={styles.content}>
      <View style={[styles.tile, { backgroundColor: applyAlpha(colorHex, 0.16) }]}>
        <ColorDot colorHex={colorHex} size={16} />
      </View>
      <LabelValueRow style={styles.texts}>
        <Text style={styles.name}>{name}</Text>
        <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {categoryStrings.formatOpenCount(openCount)}
        </Text>
      </LabelValueRow>
    </View>
  );
}

export function CategoryList({ categories, onEdit, onCreate }: Props): ReactNode {
  const { reorderCategories } = useCategoryActions();
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -BACK_GESTURE_WIDTH }));
  // A dropped row keeps its new index until `categories` has been read again.
  const [reorder, setReorder] = useState<{ source: CategorySummary[]; rows: CategorySummary[] } | null>(null);
  const rows = reorder?.source === categories ? reorder.rows : categories.slice(0, -1);
  const uncategorized = categories.at(-1);

  async function moveRow(fromIndex: number, toIndex: number): Promise<void> {
    const reorderedRows = reorderItems(rows, fromIndex, toIndex);
    setReorder({ source: categories, rows: reorderedRows });
    const isSaved = await reorderCategories(reorderedRows.flatMap((row) => row.id ?? []));
    if (!isSaved) setReorder(null);
  }

  return (
    <ReorderableList
      data={rows}
      keyExtractor={(row) => String(row.id)}
      {...DRAGGABLE_LIST_PROPS}
      panGesture={panGesture}
      onReorder={({ from, to }) => void moveRow(from, to)}
      contentContainerStyle={useScrollPadding()}
      renderItem={({ item, index }) => (
        <DraggableCardRow isFirst={index === 0} isLast={index === rows.length - 1}>
          <View style={styles.row}>
            <Touchable
              label={`${item.name}, ${categoryStrings.formatOpenCount(item.openCount)}`}
              onPress={() => onEdit(item)}
              style={styles.fill}
            >
              <CategoryContent {...item} />
            </Touchable>
            <DragHandle
              name={item.name}
              index={index}
              rowCount={rows.length}
              onMove={(from, to) => void moveRow(from, to)}
            />
          </View>
        </DraggableCardRow>
      )}
      ListFooterComponent={
        <View style={[styles.footer, rows.length > 0 && styles.separatedFooter]}>
          <CardList>
            <View style={styles.uncategorized}>{uncategorized && <CategoryContent {...uncategorized} />}</View>
          </CardList>
          {rows.length === 0 && (
            <EmptyState title={categoryStrings.emptyTitle} message={categoryStrings.emptyMessage}>
              <Button label={categoryStrings.createFirst} icon="plus" onPress={onCreate} />
            </EmptyState>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 56, paddingLeft: SPACING.md },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
  tile: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  footer: { gap: 2 * SPACING.xxxl },
  separatedFooter: { marginTop: SPACING.md },
  uncategorized: { paddingRight: SPACING.lg },
});
