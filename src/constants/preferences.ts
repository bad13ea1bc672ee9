import type { Preferences } from '@/types/preferences';

import { DEFAULT_GRADIENT_NAME } from './wallpaper';

export const DEFAULT_PREFERENCES: Preferences = {
  weekStart: null,
  appearance: 'system',
  areRemindersEnabled: true,
  wallpaperBackground: DEFAULT_GRADIENT_NAME,
  wallpaperPhotoUri: null,
  wallpaperPosition: 'middle',
  wallpaperDimPercent: 25,
};
