export interface WidgetFamily {
  width: number;
  height: number;
  maxRowCount: number;
  rowPadding: number;
  /** Whether sub-tasks and due times are listed. */
  showsDetails: boolean;
  hasAddButton: boolean;
}

export const HORIZONTAL_MARGIN = 14;

/** The sizes of the iOS widget on a screen of 390 × 844 points. */
export const WIDGET_FAMILIES = {
  medium: { width: 338, height: 158, maxRowCount: 5, rowPadding: 3.5, showsDetails: true, hasAddButton: false },
  small: { width: 158, height: 158, maxRowCount: 5, rowPadding: 3.5, showsDetails: false, hasAddButton: false },
  large: { width: 338, height: 354, maxRowCount: 11, rowPadding: 7, showsDetails: true, hasAddButton: true },
} satisfies Record<string, WidgetFamily>;
