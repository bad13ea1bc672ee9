import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTE } from '@/constants/palette';
import { RADIUS, SPACING } from '@/constants/theme';
import { getMarkColor } from '@/domain/colors';
import { useColors } from '@/hooks/useColors';

import { ColorBar } from './ColorBar';
import { Icon } from './Icon';

const CARDS = [
  { colorHex: PALETTE.Orange, transform: [{ translateX: -4 }, { rotate: '-7deg' }] },
  { colorHex: PALETTE.Green, transform: [{ translateX: 10 }, { rotate: '3deg' }] },
  { colorHex: PALETTE.Blue, transform: [{ translateX: -6 }, { rotate: '-2deg' }] },
];

export function StackedCardsArtwork(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      {CARDS.map(({ colorHex, transform }) => (
        <View key={colorHex} style={[styles.card, { backgroundColor: colors.surface, transform }]}>
          <ColorBar colorHex={colorHex} />
          <View style={[styles.checkbox, { backgroundColor: colorHex }]}>
            <Icon name="check-bold" size={16} colorHex={getMarkColor(colorHex)} />
          </View>
          <View style={[styles.line, { backgroundColor: colors.controlBackground }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: 180,
    height: 48,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.12)',
  },
  checkbox: { width: 26, height: 26, borderRadius: RADIUS.checkbox, alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, height: 8, borderRadius: RADIUS.pill },
});
