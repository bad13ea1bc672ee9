import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import ReorderableList from 'react-native-reorderable-list';

import { taskFormSchema } from '@/domain/validation';

/** Follows Today's first frames, and precedes most first taps. */
const PRELOAD_DELAY_MS = 500;

/** With inline requires (metro.config.js), the first reference to an import evaluates its module. */
function loadEditorModules(): unknown[] {
  return [taskFormSchema, zodResolver, FormProvider, ReorderableList];
}

/** Evaluates the Editor's libraries after launch, so that neither the launch nor the first "+" waits for them. */
export function useEditorPreload(): void {
  useEffect(() => {
    const timer = setTimeout(loadEditorModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
