import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { trashStrings } from '@/constants/strings/trash';
import { type TrashSelection, useTrashActions } from '@/hooks/useTrash';

export function EraseSheet({ selection, onClose }: { selection: TrashSelection; onClose: () => void }): ReactNode {
  const { eraseSelection } = useTrashActions();
  return (
    <ConfirmSheet
      title={
        'taskId' in selection
          ? trashStrings.formatEraseTitle(selection.title)
          : trashStrings.formatEraseAllTitle(selection.matchCount)
      }
      message={trashStrings.eraseMessage}
      confirmLabel={trashStrings.eraseNow}
      onConfirm={() => eraseSelection(selection)}
      onClose={onClose}
    />
  );
}
