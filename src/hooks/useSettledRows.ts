import { useState } from 'react';

import { usePendingCompletions } from '@/store/pendingCompletions';

/** Keeps returning the previous `rows` while a check-off is pending, so that no row moves under the finger. */
export function useSettledRows<Rows>(rows: Rows): Rows {
  const [settledRows, setSettledRows] = useState(rows);
  const isOutdated = usePendingCompletions((pending) => rows !== settledRows && Object.keys(pending).length === 0);
  if (isOutdated) setSettledRows(rows);
  return settledRows ?? rows;
}
