import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { DayContent } from './dayContent';
import { HORIZONTAL_MARGIN, type WidgetFamily } from './families';
import { launchApp } from './launchApp';

export function ReplicaHeader({ content, family }: { content: DayContent; family: WidgetFamily }): ReactNode {
  const hasOverdue = content.overdueCount > 0;
  return (
    <View style={styles.header}>
      <Text variant="label" style={styles.title}>
        Today
      </Text>
      <Text color="secondaryText" style={styles.counts}>
        {(family.showsDetails || !hasOverdue) && `${content.openCount} left`}
        {family.showsDetails && hasOverdue && ' · '}
        {hasOverdue && (
          <Text color="danger" style={styles.counts}>
            {content.overdueCount} overdue
          </Text>
        )}
      </Text>
      {family.hasAddButton && (
        <Pressable role="link" aria-label="Add a to-do" onPress={() => launchApp('/editor')} style={styles.addButton}>
          <Icon name="plus" size={22} color="primary" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: HORIZONTAL_MARGIN },
  title: { flex: 1 },
  counts: { fontSize: 12, lineHeight: 16 },
  addButton: { width: 36, height: 32, alignItems: 'flex-end', justifyContent: 'center' },
});
