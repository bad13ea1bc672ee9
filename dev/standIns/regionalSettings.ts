import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { RegionalSettings } from '@/adapters/types';

import { getLaunchParameter } from '../launchParameters';

export const useRegionalSettings = create(
  persist((): RegionalSettings => ({ weekStart: 1, uses24HourClock: true }), { name: 'dayhue.region' }),
);

/** Applies `?weekStart=1…7` and `?clock=12|24`. */
export function applyRegionalParameters(): void {
  const weekStart = getLaunchParameter('weekStart');
  const hourCount = getLaunchParameter('clock');
  if (weekStart) useRegionalSettings.setState({ weekStart: Number(weekStart) });
  if (hourCount) useRegionalSettings.setState({ uses24HourClock: hourCount === '24' });
}
