import { useEffect } from 'react';

/** Leaves the first moments after launch to Today, sync and the widget. */
const PRELOAD_DELAY_MS = 2000;

/** Mounts the Calendar tab before its first use, because its grid is the largest view tree of the app. */
export function useCalendarPreload(tabNavigation: { preload: (routeName: string) => void }): void {
  useEffect(() => {
    const timer = setTimeout(() => tabNavigation.preload('calendar'), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [tabNavigation]);
}
