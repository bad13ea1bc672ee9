import type { Adapters } from '@/adapters/types';

import { previewBackgroundTasks } from './standIns/backgroundTasks';
import { previewClock } from './standIns/clock';
import { openPreviewDatabase } from './standIns/database';
import { previewFileSharing } from './standIns/fileSharing';
import { previewNotifications } from './standIns/notifications';
import { previewPhotoLibrary } from './standIns/photoLibrary';
import { useRegionalSettings } from './standIns/regionalSettings';
import { previewRelayAccess } from './standIns/relay';
import { previewWidgetContainer } from './standIns/widgetContainer';

export const previewAdapters: Adapters = {
  openDatabase: openPreviewDatabase,
  clock: previewClock,
  getRegionalSettings: useRegionalSettings.getState,
  widgetContainer: previewWidgetContainer,
  relay: previewRelayAccess,
  photoLibrary: previewPhotoLibrary,
  notifications: previewNotifications,
  backgroundTasks: previewBackgroundTasks,
  fileSharing: previewFileSharing,
};
