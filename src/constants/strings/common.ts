/** Returns "1,200". `toLocaleString` builds an ICU formatter on each call. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 to-do" or "1,200 to-dos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export const commonStrings = {
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeSheet: 'Close sheet',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  moveDown: 'Move down',
  moveUp: 'Move up',
  none: 'None',
  notNow: 'Not now',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  view: 'View',
  readFailed: 'Couldn’t refresh this screen.',
  writeFailed: 'Couldn’t save that change. Please try again.',
  formSaveFailed: 'Couldn’t save. What you typed is still here, so please try again.',
  formatPercent: (percent: number): string => `${percent}%`,
  formatReorder: (name: string): string => `Reorder ${name}`,
  formatPortion: (part: number, total: number): string => `${formatInteger(part)} of ${formatInteger(total)}`,
} as const;
