import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ColorDot } from './ColorDot';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  /** Shown at the trailing edge. */
  note?: string;
  dotColorHex?: string;
}

export function SectionHeader({ title, note, dotColorHex }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {dotColorHex && <ColorDot colorHex={dotColorHex} />}
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});
