import { useQueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { getTodoKey } from '@/domain/todos';
import { type CompletionRequest, setCompletion } from '@/services/completion';
import { addPendingCompletion, usePendingCompletions } from '@/store/pendingCompletions';

import { waitForLocalQueries } from './useLocalQuery';
import { useWrite } from './useWrite';

/** How long a checked row stays at its index before the list reorders. */
const REORDER_DELAY_MS = 550;

export interface Completion {
  isDone: boolean;
  toggleDone: () => void;
}

/** Drives one checkbox. It responds before the write finishes, and a failed write restores `isStoredDone`. */
export function useCompletion(target: Omit<CompletionRequest, 'done'>, isStoredDone: boolean): Completion {
  const runWrite = useWrite();
  const queryClient = useQueryClient();
  const key = `${getTodoKey(target)}/${target.subtaskId ?? ''}`;
  const isDone = usePendingCompletions((pending) => pending[key]?.done) ?? isStoredDone;

  async function saveDone(done: boolean): Promise<void> {
    const removePendingCompletion = addPendingCompletion(key, done);
    void impactAsync(done ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
    const isSaved = await runWrite((context) => setCompletion(context, { ...target, done }));
    if (isSaved) {
      await delay(REORDER_DELAY_MS);
      await waitForLocalQueries(queryClient);
    }
    removePendingCompletion();
  }

  return { isDone, toggleDone: () => void saveDone(!isDone) };
}
