import { type ReactNode, useState } from 'react';

import { TrashContent } from '@/components/trash/TrashContent';
import { TrashMenu } from '@/components/trash/TrashMenu';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { trashStrings } from '@/constants/strings/trash';
import { useTrashPage } from '@/hooks/useTrash';
import type { TrashSearch } from '@/services/trash';

const INITIAL_ROW_LIMIT = 50;

export default function RecentlyDeletedScreen(): ReactNode {
  const [search, setSearch] = useState<TrashSearch>({ query: '', categoryFilter: undefined });
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const page = useTrashPage(search, rowLimit);

  function changeSearch(changes: Partial<TrashSearch>): void {
    setSearch((current) => ({ ...current, ...changes }));
    setRowLimit(INITIAL_ROW_LIMIT);
  }

  return (
    <Screen>
      <StackHeader title={trashStrings.title}>{page && page.matchCount > 0 && <TrashMenu page={page} />}</StackHeader>
      {page && (
        <TrashContent
          page={page}
          search={search}
          onSearchChange={changeSearch}
          onLoadMore={() => setRowLimit(2 * page.todos.length)}
        />
      )}
    </Screen>
  );
}
