import type { Adapters } from '@/adapters/types';

import { previewClock } from './standIns/clock';
import { openPreviewDatabase } from './standIns/database';
import { useRegionalSettings } from './standIns/regionalSettings';

export const previewAdapters: Adapters = {
  openDatabase: openPreviewDatabase,
  clock: previewClock,
  getRegionalSettings: useRegionalSettings.getState,
};
