import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: { flex: 1, paddingLeft: SPACING.xs },
});
