import { create } from 'zustand';

import type { Adapters, RegionalSettings } from '@/adapters/types';
import { toLocalDate } from '@/domain/dates';
import type { IsoDate } from '@/types/dates';

interface DeviceState extends RegionalSettings {
  today: IsoDate;
}

/** The launch replaces the initial values before any screen renders. */
export const useDeviceState = create<DeviceState>(() => ({ today: '1970-01-01', weekStart: 1, uses24HourClock: true }));

export function refreshDeviceState(adapters: Adapters): void {
  useDeviceState.setState({ ...adapters.getRegionalSettings(), today: toLocalDate(adapters.clock.getNow()) });
}

/** Returns the one current date that all screens share. */
export function useToday(): IsoDate {
  return useDeviceState((state) => state.today);
}

export function use24HourClock(): boolean {
  return useDeviceState((state) => state.uses24HourClock);
}
