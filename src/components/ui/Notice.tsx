import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

export interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  style?: StyleProp<ViewStyle>;
}

/** Below this width of the text, the action moves to a line of its own. */
const MIN_TEXT_WIDTH = 130;

/** A card that states a status, with an optional action. */
export function Notice({ icon, tone, title, message, action, style }: NoticeProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="label">{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="tinted" shape="pill" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
