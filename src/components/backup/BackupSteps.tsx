import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ScreenScrollView } from '@/components/ui/Screen';
import { backupStrings } from '@/constants/strings/backup';
import { hasChanges } from '@/domain/backup/restorePlan';
import { type BackupFlow, useBackupFlow } from '@/hooks/useBackupFlow';
import { showSnackbar } from '@/store/snackbar';

import { BackupStart } from './BackupStart';
import { FailureState } from './FailureState';
import { PreviewState } from './PreviewState';
import { ProgressState } from './ProgressState';
import { RestoredState } from './RestoredState';

function getAnnouncement(state: BackupFlow['state']): string | null {
  switch (state.step) {
    case 'preview':
      return hasChanges(state.preview.summary) ? backupStrings.previewTitle : backupStrings.noChangeTitle;
    case 'restored':
      return backupStrings.doneTitle;
    case 'failed':
      return backupStrings.failures[state.failure.cause].title;
    default:
      return null;
  }
}

/** Shows the current step of an export or a restore, and announces each result to a screen reader. */
export function BackupSteps(): ReactNode {
  const { state, startExport, chooseFile, confirmRestore, retryOperation, returnToStart } = useBackupFlow();

  // Every other screen would wait for the restore's transaction.
  const isRestoring = state.step === 'working' && state.progress.phase === 'restoring';
  usePreventRemove(isRestoring, () => showSnackbar({ text: backupStrings.stillRestoring }));

  const announcement = getAnnouncement(state);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function renderStep(): ReactNode {
    switch (state.step) {
      case 'start':
        return <BackupStart onExport={startExport} onChooseFile={chooseFile} />;
      case 'working':
        return <ProgressState progress={state.progress} onCancel={isRestoring ? undefined : returnToStart} />;
      case 'preview':
        return <PreviewState preview={state.preview} onConfirm={confirmRestore} onClose={returnToStart} />;
      case 'restored':
        return <RestoredState summary={state.summary} />;
      case 'failed':
        return <FailureState failure={state.failure} onRetry={retryOperation} onClose={returnToStart} />;
    }
  }

  // The key starts each step at the top.
  return <ScreenScrollView key={state.step}>{renderStep()}</ScreenScrollView>;
}
