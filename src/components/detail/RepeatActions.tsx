import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateSheet } from '@/components/pickers/DateSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { detailStrings } from '@/constants/strings/detail';
import { SPACING } from '@/constants/theme';
import { addDays, addMonths } from '@/domain/dates';
import { useTodoActions } from '@/hooks/useTodoActions';
import { useToday } from '@/store/deviceState';
import type { Todo } from '@/types/todos';

function PauseSheet({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const today = useToday();
  const { pauseRepeat } = useTodoActions();
  const [resumeDate, setResumeDate] = useState(addDays(today, 7));
  const { pausePresets } = detailStrings;

  function confirmPause(): void {
    onClose();
    void pauseRepeat(taskId, resumeDate);
  }

  return (
    <DateSheet
      title={detailStrings.pauseTitle}
      message={detailStrings.pauseMessage}
      presets={[
        { label: pausePresets.threeDays, date: addDays(today, 3) },
        { label: pausePresets.oneWeek, date: addDays(today, 7) },
        { label: pausePresets.twoWeeks, date: addDays(today, 14) },
        { label: pausePresets.oneMonth, date: addMonths(today, 1) },
      ]}
      value={resumeDate}
      minDate={addDays(today, 1)}
      onChange={setResumeDate}
      action={{ label: detailStrings.pauseConfirm, onPress: confirmPause }}
      onClose={onClose}
    />
  );
}

/** Skip, pause and stop, for an occurrence of a repeating to-do. */
export function RepeatActions({ todo: { taskId, occurrenceDate, status, repeatState } }: { todo: Todo }): ReactNode {
  const { setSkipped, stopRepeat } = useTodoActions();
  const [isPausing, setIsPausing] = useState(false);
  const today = useToday();
  if (!occurrenceDate) return null;
  const isAfterPause = repeatState === 'paused' && occurrenceDate > today;
  return (
    <View style={styles.actions}>
      {status === 'open' && !isAfterPause && (
        <Button
          label={detailStrings.skipOccurrence}
          icon="skip-next-outline"
          variant="secondary"
          onPress={() => void setSkipped(taskId, occurrenceDate, true)}
        />
      )}
      <ButtonRow>
        {repeatState === 'active' && (
          <Button label={detailStrings.pause} variant="secondary" onPress={() => setIsPausing(true)} />
        )}
        {repeatState !== 'ended' && repeatState !== 'none' && (
          <Button label={detailStrings.stopRepeating} variant="secondary" onPress={() => void stopRepeat(taskId)} />
        )}
      </ButtonRow>
      {isPausing && <PauseSheet taskId={taskId} onClose={() => setIsPausing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
