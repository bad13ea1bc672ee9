import { todoStrings } from '@/constants/strings/todo';
import { formatRelativeDate, formatShortDate } from '@/domain/dateFormat';
import { setOccurrenceSkipped } from '@/services/completion';
import { deleteTask, moveOverdueTasksToToday, rescheduleTask, stopRepeat } from '@/services/tasks';
import { useToday } from '@/store/deviceState';
import type { IsoDate } from '@/types/dates';

import { useWrite } from './useWrite';

/** Each action resolves to whether it was saved, and offers Undo. */
export interface TodoActions {
  moveTodo(taskId: string, dueDate: IsoDate): Promise<boolean>;
  moveOverdueToToday(overdueCount: number): Promise<boolean>;
  deleteTodo(taskId: string): Promise<boolean>;
  setSkipped(taskId: string, date: IsoDate, isSkipped: boolean): Promise<boolean>;
  pauseRepeat(taskId: string, resumeDate: IsoDate): Promise<boolean>;
  resumeRepeat(taskId: string): Promise<boolean>;
  stopRepeat(taskId: string): Promise<boolean>;
}

export function useTodoActions(): TodoActions {
  const runWrite = useWrite();
  const today = useToday();
  return {
    moveTodo: (taskId, dueDate) =>
      runWrite(
        (context) => rescheduleTask(context, taskId, dueDate),
        todoStrings.formatMoved(formatRelativeDate(dueDate, today)),
      ),
    moveOverdueToToday: (overdueCount) =>
      runWrite(moveOverdueTasksToToday, todoStrings.formatMovedToToday(overdueCount)),
    deleteTodo: (taskId) => runWrite((context) => deleteTask(context, taskId), todoStrings.deleted),
    setSkipped: (taskId, date, isSkipped) =>
      runWrite(
        (context) => setOccurrenceSkipped(context, taskId, date, isSkipped),
        isSkipped ? todoStrings.occurrenceSkipped : todoStrings.skipRemoved,
      ),
    pauseRepeat: (taskId, resumeDate) =>
      runWrite(
        (context) => rescheduleTask(context, taskId, resumeDate),
        todoStrings.formatPausedUntil(formatShortDate(resumeDate, today)),
      ),
    resumeRepeat: (taskId) => runWrite((context) => rescheduleTask(context, taskId, today), todoStrings.repeatResumed),
    stopRepeat: (taskId) => runWrite((context) => stopRepeat(context, taskId), todoStrings.repeatStopped),
  };
}
