import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HistoryList } from '@/components/detail/HistoryList';
import { MissingTodoScreen } from '@/components/detail/MissingTodoScreen';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { detailStrings } from '@/constants/strings/detail';
import { useTaskDetail } from '@/hooks/queries';

export default function HistoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useTaskDetail(id, null);
  if (detail === null) return <MissingTodoScreen />;
  return (
    <Screen>
      <StackHeader title={detailStrings.history} />
      {detail?.history && <HistoryList todo={detail.todo} history={detail.history} />}
    </Screen>
  );
}
