import type { ReactNode } from 'react';

import { TodayContent } from '@/components/today/TodayContent';
import { TodayMenu } from '@/components/today/TodayMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { todayStrings } from '@/constants/strings/today';
import { formatLongDate } from '@/domain/dateFormat';
import { useTodayAgenda } from '@/hooks/queries';
import { usePrefetch } from '@/hooks/usePrefetch';
import { openSearch } from '@/navigation/searchRoute';
import { useToday } from '@/store/deviceState';

export default function TodayScreen(): ReactNode {
  const today = useToday();
  const agenda = useTodayAgenda();
  const { prefetchSearch } = usePrefetch();
  return (
    <Screen>
      <TabHeader title={todayStrings.title} subtitle={formatLongDate(today, today)}>
        <IconButton label={todayStrings.search} icon="magnify" onPressIn={prefetchSearch} onPress={openSearch} />
        <TodayMenu overdueCount={agenda?.overdueCount ?? 0} />
      </TabHeader>
      {agenda && <TodayContent agenda={agenda} />}
    </Screen>
  );
}
