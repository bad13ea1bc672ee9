import { create } from 'zustand';

/** The one row whose swipe actions are revealed. */
export const useSwipedRow = create<{ rowId: string | null }>(() => ({ rowId: null }));

export function openSwipedRow(rowId: string): void {
  useSwipedRow.setState({ rowId });
}

export function closeSwipedRow(): void {
  useSwipedRow.setState({ rowId: null });
}
