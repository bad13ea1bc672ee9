import uuid from 'react-native-uuid';
// The v5 function of react-native-uuid 2.0.4 does not conform to RFC 9562, and derived ids must never change.
import { v5 as deriveUuid } from 'uuid';

import type { IsoDate } from '@/types/dates';

/** Part of the stored format: every device must derive the same ids. */
const OCCURRENCE_NAMESPACE = '7b0f6c1e-52d4-4a83-9c1b-d3e8a4f5b627';

/** Returns a random record or revision id. It is not suitable as a secret. */
export function createId(): string {
  return uuid.v4();
}

/** Returns the id of the occurrence of a task or sub-task on `date`. */
export function deriveOccurrenceId(parentId: string, date: IsoDate): string {
  return deriveUuid(`${parentId}/${date}`, OCCURRENCE_NAMESPACE);
}
