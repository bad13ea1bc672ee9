import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColorFill } from '@/hooks/useColorFill';

export function ColorDot({ colorHex, size = 9 }: { colorHex: string; size?: number }): ReactNode {
  return (
    <View testID="color-dot" style={[useColorFill(colorHex), { width: size, height: size, borderRadius: size }]} />
  );
}
