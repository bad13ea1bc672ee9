import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.controlBackground }]}>
      {(Object.keys(options) as Value[]).map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={options[option]}
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && [styles.selected, { backgroundColor: colors.raisedControl }]]}>
              <Text variant="control" color={isSelected ? 'text' : 'secondaryText'} maxFontSizeMultiplier={1.4}>
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 12 },
  target: { flex: 1, padding: 3 },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs, borderRadius: 9 },
  selected: { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.14)' },
});
