import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand';

import type { WidgetContainer } from '@/adapters/widgetContainer';
import { createId } from '@/domain/ids';
import type { WidgetIntent } from '@/domain/widgetIntent';
import { WIDGET_FORMAT_VERSION } from '@/domain/widgetSnapshot';

export interface WidgetFiles {
  snapshotText: string | null;
  /** The text of each file in the intents directory, by file name. */
  intentTexts: Record<string, string>;
}

export type WidgetTap = Pick<WidgetIntent, 'taskId' | 'subtaskId' | 'date'>;

/** The container with the widget's side of it. */
export interface MemoryWidgetContainer extends WidgetContainer {
  getFiles(): WidgetFiles;
  writeIntentFile(fileName: string, text: string): void;
  /** Writes the intent file of a checkbox tap at `tapTime`. */
  recordTap(tap: WidgetTap, tapTime: Date): void;
}

export const NO_WIDGET_FILES: WidgetFiles = { snapshotText: null, intentTexts: {} };

export function createMemoryWidgetContainer(
  store: StoreApi<WidgetFiles> = createStore(() => NO_WIDGET_FILES),
): MemoryWidgetContainer {
  function writeIntentFile(fileName: string, text: string): void {
    store.setState(({ intentTexts }) => ({ intentTexts: { ...intentTexts, [fileName]: text } }));
  }

  return {
    listIntentFiles: async () => Object.keys(store.getState().intentTexts),
    readIntentFile: async (fileName) => {
      const text = store.getState().intentTexts[fileName];
      if (text === undefined) throw new Error(`No intent file has fileName=${fileName}`);
      return text;
    },
    deleteIntentFile: async (fileName) =>
      store.setState(({ intentTexts }) => ({ intentTexts: omit(intentTexts, [fileName]) })),
    writeSnapshot: async (snapshotText) => store.setState({ snapshotText }),
    // A reader subscribes to `store` and needs no reload.
    reloadWidgets: async () => undefined,
    getFiles: store.getState,
    writeIntentFile,
    recordTap: (tap, tapTime) => {
      const intent: WidgetIntent = {
        formatVersion: WIDGET_FORMAT_VERSION,
        id: createId(),
        ...tap,
        createdAtMs: tapTime.getTime(),
      };
      writeIntentFile(`${intent.createdAtMs}-${intent.id}.json`, JSON.stringify(intent));
    },
  };
}
