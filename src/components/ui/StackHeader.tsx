import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen that opens above the tabs. */
export function StackHeader({ title, isModal, children }: Props): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          label={isModal ? commonStrings.close : commonStrings.back}
          icon={isModal ? 'close' : 'chevron-left'}
          onPress={goBack}
        />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="headerTitle" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minWidth: 68 },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
});
