import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/detail/DetailHeader';
import { HistoryCard } from '@/components/detail/HistoryCard';
import { MissingTodoScreen } from '@/components/detail/MissingTodoScreen';
import { RepeatActions } from '@/components/detail/RepeatActions';
import { SubtaskChecklist } from '@/components/detail/SubtaskChecklist';
import { TodoSummary } from '@/components/detail/TodoSummary';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { parseDateParameter } from '@/domain/validation';
import { useTaskDetail } from '@/hooks/queries';

export default function DetailScreen(): ReactNode {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const detail = useTaskDetail(id, parseDateParameter(date));
  if (detail === null) return <MissingTodoScreen />;
  return (
    <Screen>
      <DetailHeader taskId={id} hasHistory={Boolean(detail?.history)} />
      {detail && (
        <ScreenScrollView>
          <TodoSummary {...detail} />
          <SubtaskChecklist todo={detail.todo} />
          {detail.history && <HistoryCard todo={detail.todo} history={detail.history} />}
          <RepeatActions todo={detail.todo} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
