import { create } from 'zustand';

import { DEFAULT_PREFERENCES } from '@/constants/preferences';
import type { Weekday } from '@/types/dates';
import type { Preferences } from '@/types/preferences';

import { useDeviceState } from './deviceState';

/** Loaded at launch. Change it through `useUpdatePreferences`, which also stores the change. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export function useWeekStart(): Weekday {
  const deviceWeekStart = useDeviceState((state) => state.weekStart);
  return usePreferences((state) => state.weekStart) ?? deviceWeekStart;
}
