import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONTS } from '@/constants/theme';

interface Props extends TextProps {
  weight: keyof typeof FONTS;
  fontSize: number;
  lineHeight: number;
  color: string;
}

/** Text in the image. It ignores the theme and the system's text size. */
export function WallpaperText({ weight, fontSize, lineHeight, color, style, ...props }: Props): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: FONTS[weight], fontSize, lineHeight, color }, style]}
      {...props}
    />
  );
}
