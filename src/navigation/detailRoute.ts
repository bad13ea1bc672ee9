import { type Href, router } from 'expo-router';

import type { IsoDate } from '@/types/dates';

/** `date` selects an occurrence of a repeating task. */
export function buildDetailHref(taskId: string, date?: IsoDate | null): Href {
  return { pathname: '/task/[id]', params: { id: taskId, date: date ?? undefined } };
}

export function openDetail(taskId: string, date?: IsoDate | null): void {
  router.navigate(buildDetailHref(taskId, date));
}
