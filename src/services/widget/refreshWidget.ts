import { Mutex } from 'async-mutex';

import type { ServiceContext } from '../context';
import { applyIntentFiles } from './intents';
import { loadWidgetSnapshot } from './snapshot';

const containerMutex = new Mutex();

/** A failure is logged and not thrown: the app works without the widget, and the next refresh repeats every step. */
async function runOnContainer(operation: () => Promise<unknown>): Promise<void> {
  await containerMutex.runExclusive(operation).catch(console.warn);
}

/** Applies the widget's pending taps. Their files stay until `refreshWidget` has written a snapshot. */
export function applyWidgetIntents(context: ServiceContext): Promise<void> {
  return runOnContainer(() => applyIntentFiles(context));
}

/** Applies the widget's pending taps and rewrites its snapshot. */
export function refreshWidget(context: ServiceContext): Promise<void> {
  const container = context.adapters.widgetContainer;
  return runOnContainer(async () => {
    const fileNames = await applyIntentFiles(context);
    await container.writeSnapshot(JSON.stringify(await loadWidgetSnapshot(context)));
    // Deleting an intent before the snapshot includes it would show its row as open again.
    for (const fileName of fileNames) await container.deleteIntentFile(fileName);
    await container.reloadWidgets();
  });
}
