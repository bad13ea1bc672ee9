import dayjs, { type Dayjs } from 'dayjs';
import { type ReactNode, useState } from 'react';

import { refreshDeviceState } from '@/store/deviceState';

import { previewAdapters } from '../previewAdapters';
import { previewApi } from '../previewApi';
import { PanelButton, PanelSection } from './PanelSection';
import { previewClock } from '../standIns/clock';
import { useRegionalSettings } from '../standIns/regionalSettings';

const CLOCK_MOVES: Record<string, (now: Dayjs) => Dayjs> = {
  '−1 day': (now) => now.subtract(1, 'day'),
  '+1 hour': (now) => now.add(1, 'hour'),
  '+1 day': (now) => now.add(1, 'day'),
  '+1 week': (now) => now.add(1, 'week'),
  'Real time': () => dayjs(),
};

export function ClockSection(): ReactNode {
  const [now, setNow] = useState(previewClock.getNow);
  const uses24HourClock = useRegionalSettings((settings) => settings.uses24HourClock);

  function moveClock(calculateTime: (now: Dayjs) => Dayjs): void {
    previewApi.setClock(calculateTime(dayjs(previewClock.getNow())).toDate());
    setNow(previewClock.getNow());
  }

  function toggleClockFormat(): void {
    useRegionalSettings.setState({ uses24HourClock: !uses24HourClock });
    refreshDeviceState(previewAdapters);
  }

  return (
    <PanelSection title="Clock" note={dayjs(now).format('ddd, MMM D, YYYY HH:mm')}>
      {Object.entries(CLOCK_MOVES).map(([label, calculateTime]) => (
        <PanelButton key={label} label={label} onPress={() => moveClock(calculateTime)} />
      ))}
      <PanelButton label="12-hour clock" isSelected={!uses24HourClock} onPress={toggleClockFormat} />
    </PanelSection>
  );
}
