import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshWidget } from '@/services/widget/refreshWidget';
import { useToday } from '@/store/deviceState';

import { useServices } from './useServices';

/** Outlasts the animation of a check-off and the reordering of its row. */
const REFRESH_DELAY_MS = 900;

/** Refreshes the widget after launch, each change and midnight, and when the app enters or leaves the foreground. */
export function useWidgetRefresh(): void {
  const context = useServices();
  const today = useToday();
  useEffect(() => {
    const scheduleRefresh = debounce(() => void refreshWidget(context), REFRESH_DELAY_MS);
    function refreshNow(): void {
      scheduleRefresh.cancel();
      void refreshWidget(context);
    }

    scheduleRefresh();
    const appStateSubscription = AppState.addEventListener('change', refreshNow);
    const unsubscribeFromChanges = context.changes.subscribe(() => {
      // Timers are suspended in the background.
      if (AppState.currentState === 'background') refreshNow();
      else scheduleRefresh();
    });
    return () => {
      scheduleRefresh.cancel();
      appStateSubscription.remove();
      unsubscribeFromChanges();
    };
  }, [context, today]);
}
