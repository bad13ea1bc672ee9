import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { formatInteger } from '@/constants/strings/common';
import { trashStrings } from '@/constants/strings/trash';
import { useTrashCount } from '@/hooks/useTrash';

export function RecentlyDeletedRow(): ReactNode {
  const deletedCount = useTrashCount();
  return (
    <NavigationRow
      icon="trash-can-outline"
      label={trashStrings.title}
      value={deletedCount ? formatInteger(deletedCount) : undefined}
      onPress={() => router.navigate('/recently-deleted')}
    />
  );
}
