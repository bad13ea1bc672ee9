import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';

import type { Clock } from '../types';

export function createDeviceClock(): Clock {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    getNow: () => new Date(),
    // Hermes caches the UTC offset for the life of its runtime (facebook/hermes#1751).
    adoptTimeZone: () => {
      if (getCalendars()[0].timeZone === launchTimeZone) return;
      // Otherwise the router opens the last link again after the reload.
      clearInitialURL();
      void reloadAppAsync('The time zone changed');
    },
  };
}
