import { omit } from 'es-toolkit/object';
import { create } from 'zustand';

/** The checkboxes that were just tapped, by key. They show this value until their list has been read again. */
export const usePendingCompletions = create<Record<string, { done: boolean }>>(() => ({}));

/** Returns the function that removes the entry, unless a later tap has replaced it. */
export function addPendingCompletion(key: string, done: boolean): () => void {
  const entry = { done };
  usePendingCompletions.setState({ [key]: entry });
  return () => usePendingCompletions.setState((state) => (state[key] === entry ? omit(state, [key]) : state), true);
}
