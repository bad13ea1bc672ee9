import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/ui/Chip';
import { buildSuggestion } from '@/domain/suggestion';
import { useAdapters } from '@/hooks/useServices';
import { use24HourClock } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';

import { useEditorForm } from './useEditorForm';

export function SuggestionChip(): ReactNode {
  const { control, applyChanges } = useEditorForm();
  const [title, dueDate, recurrence] = useWatch({ control, name: ['title', 'dueDate', 'recurrence'] });
  const { clock } = useAdapters();
  const weekStart = useWeekStart();
  const uses24HourClock = use24HourClock();
  const suggestion = buildSuggestion(
    { title, dueDate, recurrence },
    { now: clock.getNow(), weekStart, uses24HourClock },
  );
  if (!suggestion) return null;
  return (
    <View aria-live="polite" style={styles.row}>
      <ChipButton
        label={suggestion.label}
        variant="tinted"
        icon={suggestion.changes.recurrence ? 'repeat' : 'calendar-plus'}
        onPress={() => applyChanges(suggestion.changes)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
