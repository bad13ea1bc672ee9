import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { backupStrings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import type { BackupFailure } from '@/hooks/useBackupFlow';

interface Props {
  failure: BackupFailure;
  onRetry: () => void;
  onClose: () => void;
}

/** The causes that choosing another file does not fix. */
const DEVICE_CAUSES: BackupFailure['cause'][] = ['exportFailed', 'exportTooLarge', 'restoreFailed'];

export function FailureState({ failure: { cause, recordIndex }, onRetry, onClose }: Props): ReactNode {
  const { title, message } = backupStrings.failures[cause];
  const explanation = recordIndex === undefined ? message : backupStrings.formatInvalidEntry(recordIndex + 1);
  const isDeviceFailure = DEVICE_CAUSES.includes(cause);
  return (
    <EmptyState
      icon={isDeviceFailure ? 'alert-circle-outline' : 'file-alert-outline'}
      tone="danger"
      title={title}
      message={backupStrings.formatFailure(explanation)}
    >
      {cause !== 'exportTooLarge' && (
        <Button label={isDeviceFailure ? commonStrings.retry : backupStrings.chooseAnotherFile} onPress={onRetry} />
      )}
      <Button label={commonStrings.cancel} variant="surface" onPress={onClose} />
    </EmptyState>
  );
}
