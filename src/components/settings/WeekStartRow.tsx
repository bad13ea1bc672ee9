import { type ReactNode, useState } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { settingsStrings } from '@/constants/strings/settings';
import { formatWeekday } from '@/domain/dateFormat';
import { listWeekdays } from '@/domain/dates';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import { useDeviceState } from '@/store/deviceState';
import { usePreferences, useWeekStart } from '@/store/preferences';

export function WeekStartRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const updatePreferences = useUpdatePreferences();
  const weekStart = useWeekStart();
  const preferredWeekStart = usePreferences((preferences) => preferences.weekStart);
  const deviceWeekStart = useDeviceState((state) => state.weekStart);
  return (
    <>
      <NavigationRow
        icon="calendar-week-begin-outline"
        label={settingsStrings.weekStart}
        value={formatWeekday(weekStart, 'long')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={settingsStrings.weekStart}
          options={[
            { value: null, label: settingsStrings.formatDeviceDefault(formatWeekday(deviceWeekStart, 'long')) },
            ...listWeekdays(1).map((weekday) => ({ value: weekday, label: formatWeekday(weekday, 'long') })),
          ]}
          value={preferredWeekStart}
          onChange={(value) => void updatePreferences({ weekStart: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
