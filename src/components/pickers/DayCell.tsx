import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dateStrings } from '@/constants/strings/dates';
import { type ColorName, RADIUS, type TextVariant } from '@/constants/theme';
import { formatLongDate } from '@/domain/dateFormat';
import { useColors } from '@/hooks/useColors';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

export interface DayCellProps {
  date: IsoDate;
  isInMonth: boolean;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
  isDisabled?: boolean;
  /** What a screen reader announces after the date. */
  details?: string[];
  style?: StyleProp<ViewStyle>;
  /** Shown under the number. */
  children?: ReactNode;
}

interface NumberAppearance {
  variant: TextVariant;
  color: ColorName;
  background?: ColorName;
}

function getNumberAppearance({ date, isSelected, isInMonth }: DayCellProps, today: IsoDate): NumberAppearance {
  if (isSelected) return { variant: 'label', color: 'onPrimary', background: 'primary' };
  if (date === today) return { variant: 'label', color: 'primary', background: 'primaryTint' };
  return isInMonth ? { variant: 'control', color: 'text' } : { variant: 'caption', color: 'secondaryText' };
}

export function DayCell(props: DayCellProps): ReactNode {
  const { date, isSelected, onSelect, isDisabled, details = [], style, children } = props;
  const colors = useColors();
  const today = useToday();
  const { variant, color, background } = getNumberAppearance(props, today);
  return (
    <Touchable
      role="radio"
      label={[formatLongDate(date, today), ...(date === today ? [dateStrings.today] : []), ...details].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, style]}
    >
      <View style={[styles.number, background && { backgroundColor: colors[background] }]}>
        <Text variant={variant} color={color} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: 2 },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
