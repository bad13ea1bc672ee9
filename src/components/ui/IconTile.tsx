import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  primary: { icon: 'primary', background: 'primaryTint' },
  success: { icon: 'success', background: 'successTint' },
  danger: { icon: 'danger', background: 'dangerTint' },
  streak: { icon: 'streak', background: 'streakTint' },
  neutral: { icon: 'secondaryText', background: 'controlBackground' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 34 }: Props): ReactNode {
  const backgroundColor = useColors()[TONE_COLORS[tone].background];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.28) * 2} color={TONE_COLORS[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
