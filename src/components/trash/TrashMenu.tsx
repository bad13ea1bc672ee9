import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRow } from '@/components/ui/SheetRow';
import { trashStrings } from '@/constants/strings/trash';
import { useTrashActions } from '@/hooks/useTrash';
import type { TrashPage } from '@/services/trash';

import { EraseSheet } from './EraseSheet';

/** Restores or erases every to-do that matches the search of `page`. */
export function TrashMenu({ page }: { page: TrashPage }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'erase' | null>(null);
  const { restoreSelection } = useTrashActions();
  const closeSheet = (): void => setOpenSheet(null);

  function restoreAll(): void {
    closeSheet();
    restoreSelection(page);
  }

  return (
    <>
      <IconButton label={trashStrings.menu} icon="dots-horizontal" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={trashStrings.formatMenuTitle(page.matchCount)} onClose={closeSheet}>
          <View>
            <SheetRow
              label={trashStrings.restoreAll}
              leading={<IconTile icon="arrow-u-left-top" />}
              onPress={restoreAll}
            />
            <SheetRow
              label={trashStrings.eraseAll}
              color="danger"
              leading={<IconTile icon="delete-forever-outline" tone="danger" />}
              onPress={() => setOpenSheet('erase')}
            />
          </View>
        </Sheet>
      )}
      {openSheet === 'erase' && <EraseSheet selection={page} onClose={closeSheet} />}
    </>
  );
}
