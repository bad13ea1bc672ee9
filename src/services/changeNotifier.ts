/** `local` is a write on this device. `remote` is a merge of pulled records. */
export type ChangeOrigin = 'local' | 'remote';

type ChangeListener = (origin: ChangeOrigin) => void;

/** Announces each committed change of records to queries, the widget, reminders and sync. */
export interface ChangeNotifier {
  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
  notifyListeners(origin: ChangeOrigin): void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<ChangeListener>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: (origin) => listeners.forEach((listener) => listener(origin)),
  };
}
