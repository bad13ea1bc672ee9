import { useState } from 'react';

import { addMonths, getMonthRange } from '@/domain/dates';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

export interface CalendarSelection {
  /** Its month is the one on display. */
  selectedDate: IsoDate;
  selectDate: (date: IsoDate) => void;
  /** Selects the first day of another month, or today in the current month. */
  pageMonth: (monthOffset: number) => void;
  prefetchMonth: (monthOffset: number) => void;
}

export function useCalendarSelection(): CalendarSelection {
  const today = useToday();
  const { prefetchCalendar } = usePrefetch();
  // `null` follows today across midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const selectDate = (date: IsoDate): void => setPickedDate(date === today ? null : date);

  function getPagedDate(monthOffset: number): IsoDate {
    const { startDate, endDate } = getMonthRange(addMonths(selectedDate, monthOffset));
    return startDate <= today && today <= endDate ? today : startDate;
  }

  return {
    selectedDate,
    selectDate,
    pageMonth: (monthOffset) => selectDate(getPagedDate(monthOffset)),
    prefetchMonth: (monthOffset) => prefetchCalendar(getPagedDate(monthOffset)),
  };
}
