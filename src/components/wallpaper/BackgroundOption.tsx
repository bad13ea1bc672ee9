import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';
import type { Size } from '@/types/wallpaper';

export const THUMBNAIL_SIZE: Size = { width: 36, height: 36 };
const THUMBNAIL_RADIUS = 9;

interface Props {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The thumbnail. */
  children: ReactNode;
}

export function BackgroundOption({ label, isSelected, onSelect, children }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}
    >
      <View style={styles.thumbnail}>
        {children}
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.chartNeutral }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: 13 },
  outline: { borderWidth: StyleSheet.hairlineWidth, borderRadius: THUMBNAIL_RADIUS, opacity: 0.5 },
  thumbnail: { borderRadius: THUMBNAIL_RADIUS, overflow: 'hidden', pointerEvents: 'none' },
});
