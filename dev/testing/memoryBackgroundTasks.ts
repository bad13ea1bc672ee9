import type { BackgroundTasks } from '@/adapters/backgroundTasks';

export interface MemoryBackgroundTasks extends BackgroundTasks {
  /** Runs the registered task once, as the operating system would. */
  runPeriodicTask(): Promise<void>;
}

export function createMemoryBackgroundTasks(): MemoryBackgroundTasks {
  let periodicTask: (() => Promise<void>) | undefined;
  return {
    registerPeriodicTask: async (task) => {
      periodicTask = task;
    },
    runPeriodicTask: async () => {
      if (!periodicTask) throw new Error('runPeriodicTask was called before registerBackgroundHandlers');
      await periodicTask();
    },
  };
}
