import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { ServiceContext } from '@/services/context';
import { type ReconcileOptions, reconcileReminders } from '@/services/reminders/reconcileReminders';
import { useDeviceState } from '@/store/deviceState';
import { usePreferences } from '@/store/preferences';
import { useReminderState } from '@/store/reminderState';

import { useServices } from './useServices';

/** Keeps the work out of the launch and of the animation that follows a check-off. */
export const RECONCILE_DELAY_MS = 1000;

/** Reconciles the reminders and stores the outcome, which Settings shows. Never rejects. */
export async function runReconcile(context: ServiceContext, options: ReconcileOptions): Promise<void> {
  try {
    await reconcileReminders(context, options);
    useReminderState.setState({ hasReconcileFailed: false });
  } catch (error) {
    console.warn(error);
    useReminderState.setState({ hasReconcileFailed: true });
  }
}

/** Returns the values, other than records, on which the reminders depend. */
function getReminderInputs({ adapters }: ServiceContext): unknown[] {
  const { today, uses24HourClock } = useDeviceState.getState();
  return [
    today,
    uses24HourClock,
    adapters.clock.getNow().getTimezoneOffset(),
    usePreferences.getState().areRemindersEnabled,
    useReminderState.getState().access?.permission,
  ];
}

/** Returns the function that unsubscribes. */
function subscribeToTriggers(context: ServiceContext): () => void {
  let isFirstRun = true;
  let inputs = getReminderInputs(context);

  const debouncedReconcile = debounce(() => {
    void runReconcile(context, { shouldRescheduleAll: isFirstRun });
    isFirstRun = false;
  }, RECONCILE_DELAY_MS);

  function requestReconcile(): void {
    debouncedReconcile();
    // Timers do not run in the background.
    if (AppState.currentState === 'background') debouncedReconcile.flush();
  }

  function compareInputs(): void {
    const previousInputs = inputs;
    inputs = getReminderInputs(context);
    if (!shallow(inputs, previousInputs)) requestReconcile();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? debouncedReconcile() : debouncedReconcile.flush(),
  );
  const unsubscribers = [
    context.changes.subscribe(requestReconcile),
    // The device state is refreshed each minute, which also reveals a change of time zone.
    useDeviceState.subscribe(compareInputs),
    usePreferences.subscribe(compareInputs),
    useReminderState.subscribe(compareInputs),
  ];
  requestReconcile();

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    debouncedReconcile.cancel();
  };
}

/** Reconciles at launch, on foreground, and after each change of records, settings, date or time zone. */
export function useReminderReconcile(): void {
  const context = useServices();
  useEffect(() => subscribeToTriggers(context), [context]);
}
