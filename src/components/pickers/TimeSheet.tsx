import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { editorStrings } from '@/constants/strings/editor';
import { SPACING } from '@/constants/theme';
import { buildClockTime, padTwoDigits, splitClockTime } from '@/domain/clockTime';
import { formatTime } from '@/domain/dateFormat';
import { use24HourClock } from '@/store/deviceState';
import type { ClockTime } from '@/types/dates';

import { NumberGrid } from './NumberGrid';
import { PresetChip } from './PresetChip';

interface Props {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
  onClose: () => void;
}

const DEFAULT_TIME = '09:00';
const PRESET_TIMES = [DEFAULT_TIME, '12:00', '15:00', '18:00'];

export function TimeSheet({ value, onChange, onClose }: Props): ReactNode {
  const uses24HourClock = use24HourClock();
  const time = value ?? DEFAULT_TIME;
  const { hour, minute } = splitClockTime(time);
  const firstHourOfHalf = hour < 12 ? 0 : 12;

  function closeWith(finalTime: ClockTime | null): void {
    onChange(finalTime);
    onClose();
  }

  return (
    <Sheet title={editorStrings.time} onClose={onClose}>
      <ChipRow>
        {PRESET_TIMES.map((preset) => (
          <PresetChip
            key={preset}
            label={formatTime(preset, uses24HourClock)}
            isSelected={preset === time}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
      <View style={styles.readout}>
        <IconButton
          label={editorStrings.minuteEarlier}
          icon="minus"
          background="controlBackground"
          onPress={() => onChange(buildClockTime(hour, minute - 1))}
        />
        <Text variant="screenTitle" aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatTime(time, uses24HourClock)}
        </Text>
        <IconButton
          label={editorStrings.minuteLater}
          icon="plus"
          background="controlBackground"
          onPress={() => onChange(buildClockTime(hour, minute + 1))}
        />
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label={editorStrings.dayHalf}
          options={editorStrings.dayHalves}
          value={hour < 12 ? 'am' : 'pm'}
          onChange={() => onChange(buildClockTime(hour + 12, minute))}
        />
      )}
      <NumberGrid
        label={editorStrings.hour}
        options={uses24HourClock ? range(24) : range(firstHourOfHalf, firstHourOfHalf + 12)}
        value={hour}
        formatOption={(option) => (uses24HourClock ? padTwoDigits(option) : String(option % 12 || 12))}
        onChange={(option) => onChange(buildClockTime(option, minute))}
      />
      <NumberGrid
        label={editorStrings.minute}
        options={range(0, 60, 5)}
        value={minute}
        formatOption={padTwoDigits}
        onChange={(option) => onChange(buildClockTime(hour, option))}
      />
      <ButtonRow>
        <Button label={editorStrings.noTime} variant="secondary" onPress={() => closeWith(null)} />
        <Button label={commonStrings.done} onPress={() => closeWith(time)} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  time: { minWidth: 156, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
