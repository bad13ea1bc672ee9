import { syncStrings } from '@/constants/strings/sync';
import { confirmUpload, connectAccount, syncOnce } from '@/services/sync/syncOnce';
import { showSnackbar } from '@/store/snackbar';

import { useServices } from './useServices';

interface SyncActions {
  startSync: () => void;
  confirmUpload: (epoch: string) => void;
  connectAccount: () => void;
}

function reportConnectFailure(error: unknown): void {
  console.warn(error);
  showSnackbar({ text: syncStrings.connectFailed });
}

export function useSyncActions(): SyncActions {
  const context = useServices();
  return {
    startSync: () => void syncOnce(context),
    confirmUpload: (epoch) => void confirmUpload(context, epoch),
    connectAccount: () => void connectAccount(context).catch(reportConnectFailure),
  };
}
