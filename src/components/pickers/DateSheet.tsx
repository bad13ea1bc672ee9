import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { dateStrings } from '@/constants/strings/dates';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { formatDate } from '@/domain/dateFormat';
import { addMonths } from '@/domain/dates';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { PresetChip } from './PresetChip';

export interface DatePreset {
  label: string;
  date: IsoDate;
}

interface Props {
  title: string;
  message?: string;
  presets: DatePreset[];
  value: IsoDate | null;
  minDate?: IsoDate;
  onChange: (date: IsoDate) => void;
  /** Adds the "No date" preset. */
  onClear?: () => void;
  /** Replaces the Done button, which closes the sheet. */
  action?: { label: string; onPress: () => void };
  onClose: () => void;
}

export function DateSheet({ presets, value, minDate, onChange, onClear, action, ...sheet }: Props): ReactNode {
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  const pageMonth = (monthOffset: number): void => setMonth((current) => addMonths(current, monthOffset));

  function selectDate(date: IsoDate): void {
    setMonth(date);
    onChange(date);
  }

  return (
    <Sheet {...sheet}>
      <ChipRow>
        {presets.map(({ label, date }) => (
          <PresetChip key={label} label={label} isSelected={date === value} onPress={() => selectDate(date)} />
        ))}
        {onClear && <PresetChip label={dateStrings.noDate} isSelected={value === null} onPress={onClear} />}
      </ChipRow>
      <View style={styles.calendar}>
        <View style={styles.monthRow}>
          <Text variant="label" aria-live="polite" style={styles.monthName}>
            {formatDate(month, 'MMMM YYYY')}
          </Text>
          <IconButton label={dateStrings.previousMonth} icon="chevron-left" onPress={() => pageMonth(-1)} />
          <IconButton label={dateStrings.nextMonth} icon="chevron-right" onPress={() => pageMonth(1)} />
        </View>
        <MonthGrid
          month={month}
          onPage={pageMonth}
          renderDay={(date, isInMonth) => (
            <DayCell
              date={date}
              isInMonth={isInMonth}
              isSelected={date === value}
              isDisabled={minDate !== undefined && date < minDate}
              onSelect={selectDate}
            />
          )}
        />
      </View>
      <Button label={commonStrings.done} onPress={sheet.onClose} {...action} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month and its headers, so that the arrows do not move between months.
  calendar: { minHeight: MIN_TOUCH_SIZE * 7 + 34 },
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, paddingLeft: SPACING.xs },
});
