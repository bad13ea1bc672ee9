import { savePreferences } from '@/services/preferences';
import { usePreferences } from '@/store/preferences';
import type { Preferences } from '@/types/preferences';

import { useWrite } from './useWrite';

/** Returns a function that applies `changes` at once and stores them. A failed write restores the previous values. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const runWrite = useWrite();
  return async (changes) => {
    const previous = usePreferences.getState();
    usePreferences.setState(changes);
    const isSaved = await runWrite((context) => savePreferences(context, changes).then(() => []));
    if (!isSaved) usePreferences.setState(previous);
  };
}
