import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { commonStrings } from '@/constants/strings/common';
import { getConfirmationStrings } from '@/constants/strings/sync';
import { useSyncActions } from '@/hooks/useSyncActions';
import type { CloudProvider, ConfirmationCause } from '@/types/sync';

interface Props {
  provider: CloudProvider;
  cause: ConfirmationCause;
  epoch: string;
  onClose: () => void;
}

/** Asks before this device's to-dos go to another account or to an emptied cloud. */
export function UploadConfirmationSheet({ provider, cause, epoch, onClose }: Props): ReactNode {
  const { confirmUpload } = useSyncActions();
  const { title, message, confirmLabel } = getConfirmationStrings(provider)[cause];

  function handleConfirm(): void {
    onClose();
    confirmUpload(epoch);
  }

  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label={commonStrings.notNow} variant="surface" onPress={onClose} />
    </Sheet>
  );
}
