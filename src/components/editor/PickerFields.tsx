import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CategoryPickerSheet } from '@/components/categories/CategoryPickerSheet';
import { type DatePreset, DateSheet } from '@/components/pickers/DateSheet';
import { TimeSheet } from '@/components/pickers/TimeSheet';
import { CardList } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { commonStrings } from '@/constants/strings/common';
import { dateStrings } from '@/constants/strings/dates';
import { editorStrings } from '@/constants/strings/editor';
import { formatRelativeDate, formatTime } from '@/domain/dateFormat';
import { addDays, DAYS_PER_WEEK, getStartOfWeek } from '@/domain/dates';
import { presetDueDate, presetDueTime } from '@/domain/formPresets';
import { resolveCategory } from '@/domain/todos';
import { useCategoryLabels } from '@/hooks/queries';
import { use24HourClock, useToday } from '@/store/deviceState';
import { useWeekStart } from '@/store/preferences';

import { useEditorForm } from './useEditorForm';

/** The category, date and time rows, each with its sheet. */
export function PickerFields(): ReactNode {
  const { control, getValues, applyChanges } = useEditorForm();
  const [categoryId, dueDate, dueTime, recurrence] = useWatch({
    control,
    name: ['categoryId', 'dueDate', 'dueTime', 'recurrence'],
  });
  const today = useToday();
  const weekStart = useWeekStart();
  const uses24HourClock = use24HourClock();
  const categories = useCategoryLabels();
  const [openSheet, setOpenSheet] = useState<'category' | 'date' | 'time' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const category = categories && resolveCategory(categories, categoryId);
  const dateLabel = recurrence === 'none' ? editorStrings.dueDate : editorStrings.startDate;
  const datePresets: DatePreset[] = [
    { label: dateStrings.today, date: today },
    { label: dateStrings.tomorrow, date: addDays(today, 1) },
    { label: dateStrings.nextWeek, date: addDays(getStartOfWeek(today, weekStart), DAYS_PER_WEEK) },
  ];

  return (
    <>
      <CardList>
        <NavigationRow
          icon="label-outline"
          label={editorStrings.category}
          value={category?.name}
          accessory={category && <ColorDot colorHex={category.colorHex} />}
          onPress={() => setOpenSheet('category')}
        />
        <NavigationRow
          icon="calendar-blank-outline"
          label={dateLabel}
          value={dueDate ? formatRelativeDate(dueDate, today) : commonStrings.none}
          onPress={() => setOpenSheet('date')}
        />
        <NavigationRow
          icon="clock-outline"
          label={editorStrings.time}
          value={dueTime ? formatTime(dueTime, uses24HourClock) : commonStrings.none}
          onPress={() => setOpenSheet('time')}
        />
      </CardList>
      {openSheet === 'category' && categories && (
        <CategoryPickerSheet
          categories={categories}
          value={category?.id ?? null}
          onChange={(id) => applyChanges({ categoryId: id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          title={dateLabel}
          presets={datePresets}
          value={dueDate}
          onChange={(date) => applyChanges(presetDueDate(date))}
          onClear={recurrence === 'none' ? () => applyChanges(presetDueDate(null)) : undefined}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <TimeSheet
          value={dueTime}
          onChange={(time) => applyChanges(presetDueTime(time, getValues(), today))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
