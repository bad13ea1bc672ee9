import type { ReactNode } from 'react';

import { commonStrings } from '@/constants/strings/common';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmSheet({ confirmLabel, cancelLabel, onConfirm, ...sheet }: Props): ReactNode {
  function handleConfirm(): void {
    sheet.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheet}>
      <Button label={confirmLabel} variant="danger" onPress={handleConfirm} />
      <Button label={cancelLabel ?? commonStrings.cancel} variant="surface" onPress={sheet.onClose} />
    </Sheet>
  );
}
