import { createContext, use } from 'react';

import { LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): ThemeColors {
  return use(ColorsContext);
}
