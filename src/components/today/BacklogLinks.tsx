import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_OVERDUE_ROWS } from '@/constants/limits';
import { todayStrings } from '@/constants/strings/today';
import { SPACING } from '@/constants/theme';
import { openAllTodos } from '@/navigation/searchRoute';
import type { TodayAgenda } from '@/services/agenda';

function BacklogLink({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Touchable label={label} onPress={openAllTodos} style={styles.link}>
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="detail" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="secondaryText" />
    </Touchable>
  );
}

/** Leads to the open to-dos that Today does not list. */
export function BacklogLinks({ agenda }: { agenda: TodayAgenda }): ReactNode {
  const olderCount = agenda.overdueCount - MAX_OVERDUE_ROWS;
  return (
    <>
      {olderCount > 0 && <BacklogLink icon="history" label={todayStrings.formatOlderOverdue(olderCount)} />}
      {agenda.undatedCount > 0 && (
        <BacklogLink icon="inbox-outline" label={todayStrings.formatUndated(agenda.undatedCount)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, marginTop: SPACING.sm },
  label: { flexShrink: 1 },
});
