import { trashStrings } from '@/constants/strings/trash';
import type { ServiceContext } from '@/services/context';
import { eraseTasks } from '@/services/purge';
import {
  type DeletedTodo,
  listDeletedTaskIds,
  loadTrashCount,
  loadTrashPage,
  restoreTasks,
  type TrashPage,
  type TrashSearch,
} from '@/services/trash';
import { useToday } from '@/store/deviceState';

import { buildLocalQuery, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

/** One to-do, or every match of a page's search, loaded or not. */
export type TrashSelection = DeletedTodo | TrashPage;

interface TrashActions {
  restoreSelection: (selection: TrashSelection) => void;
  eraseSelection: (selection: TrashSelection) => void;
}

export function useTrashCount(): number | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery(['trashCount'], () => loadTrashCount(context)));
}

export function useTrashPage(search: TrashSearch, limit: number): TrashPage | undefined {
  const context = useServices();
  const key = ['trashPage', search, limit, useToday()];
  return useLocalQuery({ ...buildLocalQuery(key, () => loadTrashPage(context, search, limit)), gcTime: 0 });
}

async function listSelectedIds(context: ServiceContext, selection: TrashSelection): Promise<string[]> {
  return 'taskId' in selection ? [selection.taskId] : listDeletedTaskIds(context, selection.search);
}

export function useTrashActions(): TrashActions {
  const runWrite = useWrite();
  return {
    restoreSelection: (selection) => {
      const message = trashStrings.formatRestored('taskId' in selection ? 1 : selection.matchCount);
      void runWrite(async (context) => restoreTasks(context, await listSelectedIds(context, selection)), message);
    },
    eraseSelection: (selection) => {
      void runWrite(async (context) => {
        await eraseTasks(context, await listSelectedIds(context, selection));
        return [];
      });
    },
  };
}
