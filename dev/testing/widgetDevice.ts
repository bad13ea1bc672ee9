import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

import { createMemoryWidgetContainer, type MemoryWidgetContainer } from './memoryWidgetContainer';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export interface WidgetDevice extends TestDevice {
  widgetContainer: MemoryWidgetContainer;
  readSnapshot(): WidgetSnapshot;
}

/** Returns a test device with access to the widget's side of its container. */
export async function createWidgetDevice(options: TestDeviceOptions = {}): Promise<WidgetDevice> {
  const widgetContainer = createMemoryWidgetContainer();
  const device = await createTestDevice({ ...options, adapters: { ...options.adapters, widgetContainer } });
  return {
    ...device,
    widgetContainer,
    readSnapshot: () => {
      const { snapshotText } = widgetContainer.getFiles();
      if (snapshotText === null) throw new Error('No snapshot has been written');
      return JSON.parse(snapshotText) as WidgetSnapshot;
    },
  };
}
