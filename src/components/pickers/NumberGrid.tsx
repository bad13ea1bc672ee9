import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  label: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
}

const COLUMN_COUNT = 6;

/** Picks an hour or a minute. */
export function NumberGrid({ label, options, value, formatOption, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option === value;
          const backgroundColor = isSelected ? colors.primary : colors.controlBackground;
          return (
            <Touchable
              key={option}
              role="radio"
              label={`${label} ${formatOption(option)}`}
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={styles.target}
            >
              <View style={[styles.cell, { backgroundColor }]}>
                <Text variant="control" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
                  {formatOption(option)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  target: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: 2 },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.checkbox },
});
