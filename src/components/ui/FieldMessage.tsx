import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { countCharacters } from '@/domain/validation';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  error: string | undefined;
  /** With `maxLength`, a counter appears when `text` is near the limit. */
  text?: string;
  maxLength?: number;
}

const COUNTER_THRESHOLD = 0.85;

export function FieldMessage({ error, text = '', maxLength = Infinity }: Props): ReactNode {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  const length = countCharacters(text);
  const hasCounter = length >= maxLength * COUNTER_THRESHOLD;
  if (!error && !hasCounter) return null;
  return (
    <View style={styles.row}>
      {error && (
        <>
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <Text role="alert" variant="caption" color="danger" style={styles.error}>
            {error}
          </Text>
        </>
      )}
      {hasCounter && (
        <Text variant="caption" color={length > maxLength ? 'danger' : 'secondaryText'}>
          {`${length}/${maxLength}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  error: { flex: 1 },
});
