import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  onPressIn?: () => void;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({ icon, color, background = 'surface', ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.button, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
