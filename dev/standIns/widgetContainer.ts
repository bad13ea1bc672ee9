import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createMemoryWidgetContainer, NO_WIDGET_FILES } from '../testing/memoryWidgetContainer';

/** Persisted, so that the files outlive a reload as the real ones outlive the app's process. */
export const useWidgetFiles = create(persist(() => NO_WIDGET_FILES, { name: 'dayhue.widget' }));

export const previewWidgetContainer = createMemoryWidgetContainer(useWidgetFiles);
