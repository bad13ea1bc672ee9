import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { StackedCardsArtwork } from './StackedCardsArtwork';
import { Text } from './Text';

interface Props {
  /** Without an icon, the app's motif is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** An empty or failed state, centered in the space that its parent leaves. */
export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={84} /> : <StackedCardsArtwork />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="detail" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  title: { marginTop: SPACING.xxl, textAlign: 'center' },
  message: { marginTop: SPACING.sm, maxWidth: 310, textAlign: 'center' },
  actions: { marginTop: SPACING.xl, gap: SPACING.sm, minWidth: 160, maxWidth: '100%' },
});
