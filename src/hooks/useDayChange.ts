import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { refreshDeviceState } from '@/store/deviceState';

import { useOnForeground } from './useOnForeground';
import { useAdapters } from './useServices';

const MS_PER_MINUTE = 60_000;

/** Refreshes `today` on foreground and at each full minute, which covers midnight and a change of time zone. */
export function useDayChange(): void {
  const adapters = useAdapters();
  const isOnTab = useSegments()[0] === '(tabs)';

  function refreshToday(): void {
    // The tabs hold no unsaved input that a restart would lose.
    if (isOnTab) adapters.clock.adoptTimeZone();
    refreshDeviceState(adapters);
  }

  useOnForeground(refreshToday);
  const refreshOnTimer = useEffectEvent(refreshToday);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshEachMinute = (): void => {
      refreshOnTimer();
      timer = setTimeout(refreshEachMinute, MS_PER_MINUTE - (adapters.clock.getNow().getTime() % MS_PER_MINUTE));
    };
    refreshEachMinute();
    return () => clearTimeout(timer);
  }, [adapters]);
}
