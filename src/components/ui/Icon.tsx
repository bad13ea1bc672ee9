import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Replaces the theme color with a category's. */
  colorHex?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', colorHex }: Props): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colorHex ?? colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
