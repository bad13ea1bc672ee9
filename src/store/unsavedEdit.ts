import { create } from 'zustand';

/** Whether the Editor holds changes that are not saved. */
export const useUnsavedEdit = create(() => ({ hasUnsavedEdit: false }));
