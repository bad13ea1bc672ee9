import type { ReactNode } from 'react';

import { TrashContent } from '@/components/trash/TrashContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { trashStrings } from '@/constants/strings/trash';

export default function RecentlyDeletedScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={trashStrings.title} />
      <TrashContent />
    </Screen>
  );
}
