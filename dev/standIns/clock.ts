import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Clock } from '@/adapters/types';

const useClockOffset = create(persist(() => ({ offsetMs: 0 }), { name: 'dayhue.clock' }));

/** Runs at the real speed, from a time that the dev panel or `?now=` sets. */
export const previewClock: Clock = {
  getNow: () => new Date(Date.now() + useClockOffset.getState().offsetMs),
  adoptTimeZone: () => undefined,
};

export function setPreviewClock(now: Date): void {
  useClockOffset.setState({ offsetMs: now.getTime() - Date.now() });
}
