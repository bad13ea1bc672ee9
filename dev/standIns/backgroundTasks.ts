import { createMemoryBackgroundTasks } from '../testing/memoryBackgroundTasks';

/** Its task runs only from the dev panel. */
export const previewBackgroundTasks = createMemoryBackgroundTasks();
