import { ExtensionStorage } from '@bacons/apple-targets';
import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { WidgetContainer } from '../widgetContainer';

const APP_GROUP_ID = 'group.app.dayhue';

/** The Android module in modules/todo-widget. */
interface TodoWidgetModule {
  reloadWidgets(): Promise<void>;
}

function getWidgetDirectory(): Directory {
  const container = Platform.OS === 'ios' ? Paths.appleSharedContainers[APP_GROUP_ID] : Paths.document;
  if (!container) throw new Error(`No shared container exists for APP_GROUP_ID=${APP_GROUP_ID}`);
  return new Directory(container, 'widget');
}

function getIntentsDirectory(): Directory {
  return new Directory(getWidgetDirectory(), 'intents');
}

export function createDeviceWidgetContainer(): WidgetContainer {
  return {
    listIntentFiles: async () => {
      const directory = getIntentsDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readIntentFile: async (fileName) => new File(getIntentsDirectory(), fileName).text(),
    deleteIntentFile: async (fileName) => new File(getIntentsDirectory(), fileName).delete(),
    writeSnapshot: async (text) => {
      const directory = getWidgetDirectory();
      directory.create({ idempotent: true });
      const nextFile = new File(directory, 'snapshot.next.json');
      nextFile.write(text);
      await nextFile.move(new File(directory, 'snapshot.json'), { overwrite: true });
    },
    reloadWidgets: async () => {
      if (Platform.OS === 'ios') ExtensionStorage.reloadWidget();
      else await requireNativeModule<TodoWidgetModule>('TodoWidget').reloadWidgets();
    },
  };
}
