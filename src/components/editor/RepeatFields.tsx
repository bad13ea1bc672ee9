import { xor } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { editorStrings } from '@/constants/strings/editor';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatWeekday } from '@/domain/dateFormat';
import { listWeekdays } from '@/domain/dates';
import { presetRecurrence } from '@/domain/formPresets';
import type { TaskForm } from '@/domain/validation';
import { useColors } from '@/hooks/useColors';
import { useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';
import type { Weekday } from '@/types/dates';

import { useEditorForm } from './useEditorForm';

function WeekdayPicker({ value, onChange }: { value: Weekday[]; onChange: (weekdays: Weekday[]) => void }): ReactNode {
  const colors = useColors();
  const weekStart = useWeekStart();
  return (
    <View style={styles.weekdays}>
      {listWeekdays(weekStart).map((weekday) => {
        const name = formatWeekday(weekday, 'long');
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(xor(value, [weekday]).sort())}
            style={styles.weekdayTarget}
          >
            <View style={[styles.weekday, { backgroundColor: isSelected ? colors.primary : colors.controlBackground }]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'secondaryText'} maxFontSizeMultiplier={1.4}>
                {name.charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function RepeatFields({ initial }: { initial: TaskForm }): ReactNode {
  const today = useToday();
  const { control, getValues, applyChanges } = useEditorForm();
  const schedule = useWatch({ control, name: ['recurrence', 'weekdays', 'dueDate'] });
  const [recurrence, weekdays] = schedule;
  const { errors } = useFormState({ control, name: 'weekdays' });
  const isStoredRepeatChanged =
    initial.recurrence !== 'none' && !isEqual(schedule, [initial.recurrence, initial.weekdays, initial.dueDate]);

  return (
    <>
      <SectionHeader title={editorStrings.repeat} />
      <Card style={styles.card}>
        <SegmentedControl
          label={editorStrings.repeat}
          options={editorStrings.recurrences}
          value={recurrence}
          onChange={(value) => applyChanges(presetRecurrence(value, getValues(), initial, today))}
        />
        {recurrence === 'weekly' && (
          <WeekdayPicker value={weekdays} onChange={(value) => applyChanges({ weekdays: value })} />
        )}
        <FieldMessage error={errors.weekdays?.message} />
        {isStoredRepeatChanged && (
          <Text variant="caption" color="secondaryText" style={styles.hint}>
            {editorStrings.historyKept}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  weekdays: { flexDirection: 'row' },
  weekdayTarget: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  weekday: {
    width: '90%',
    maxWidth: 42,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  hint: { textAlign: 'center' },
});
