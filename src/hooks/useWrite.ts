import { commonStrings } from '@/constants/strings/common';
import type { ServiceContext } from '@/services/context';
import { undoChanges } from '@/services/writePath';
import { showSnackbar } from '@/store/snackbar';
import type { RecordChange } from '@/types/records';

import { useServices } from './useServices';

type WriteOperation = (context: ServiceContext) => Promise<RecordChange[]>;

async function runWrite(context: ServiceContext, operation: WriteOperation, undoMessage?: string): Promise<boolean> {
  try {
    const changes = await operation(context);
    if (undoMessage && changes.length > 0) {
      const undoWrite = (): void => void runWrite(context, () => undoChanges(context, changes));
      showSnackbar({ text: undoMessage, action: { label: commonStrings.undo, onPress: undoWrite } });
    }
    return true;
  } catch (error) {
    console.warn(error);
    showSnackbar({ text: commonStrings.writeFailed });
    return false;
  }
}

/**
 * Returns a function that runs a use case and resolves to whether it succeeded. A failure shows a snackbar.
 * With `undoMessage`, success shows a snackbar that offers Undo.
 */
export function useWrite(): (operation: WriteOperation, undoMessage?: string) => Promise<boolean> {
  const context = useServices();
  return (operation, undoMessage) => runWrite(context, operation, undoMessage);
}
