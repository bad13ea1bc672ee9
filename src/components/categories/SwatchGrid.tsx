import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTE } from '@/constants/palette';
import { categoryStrings } from '@/constants/strings/categories';
import { RADIUS, SPACING } from '@/constants/theme';
import { getMarkColor } from '@/domain/colors';

interface Props {
  value: string | undefined;
  onChange: (colorHex: string) => void;
}

export function SwatchGrid({ value, onChange }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={categoryStrings.color} style={styles.grid}>
      {Object.entries(PALETTE).map(([name, colorHex]) => {
        const isSelected = colorHex === value;
        return (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={isSelected}
            onPress={() => onChange(colorHex)}
            style={styles.target}
          >
            <View style={[styles.ring, { borderColor: isSelected ? colorHex : 'transparent' }]}>
              <View style={[styles.swatch, { backgroundColor: colorHex }]}>
                {isSelected && <Icon name="check-bold" size={20} colorHex={getMarkColor(colorHex)} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  target: { flexGrow: 1, flexBasis: '16%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
