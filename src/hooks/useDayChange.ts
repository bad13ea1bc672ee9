import { useEffect } from 'react';

import { refreshDeviceState } from '@/store/deviceState';

import { useOnForeground } from './useOnForeground';
import { useAdapters } from './useServices';

const MS_PER_MINUTE = 60_000;

/** Refreshes `today` on foreground and at each full minute, which covers midnight and a change of time zone. */
export function useDayChange(): void {
  const adapters = useAdapters();
  useOnForeground(() => refreshDeviceState(adapters));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshEachMinute = (): void => {
      refreshDeviceState(adapters);
      timer = setTimeout(refreshEachMinute, MS_PER_MINUTE - (adapters.clock.getNow().getTime() % MS_PER_MINUTE));
    };
    refreshEachMinute();
    return () => clearTimeout(timer);
  }, [adapters]);
}
