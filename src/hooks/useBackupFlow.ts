import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { BackupFileError } from '@/domain/backup/fileFormat';
import { exportBackup } from '@/services/backup/exportBackup';
import { readBackup } from '@/services/backup/readBackup';
import { previewRestore, restoreBackup } from '@/services/backup/restoreBackup';
import type { ServiceContext } from '@/services/context';
import type { Backup, BackupFileFault, BackupProgress, ProgressListener, RestoreSummary } from '@/types/backup';

import { EXPORT_STATUS_KEY } from './useExportStatus';
import { refreshLocalQueries } from './useLocalQuery';
import { useServices } from './useServices';

type OperationFailure = 'exportFailed' | 'readFailed' | 'restoreFailed';

export interface BackupFailure {
  cause: BackupFileFault | OperationFailure | 'exportTooLarge';
  recordIndex?: number;
}

export interface RestorePreview {
  fileName: string;
  backup: Backup;
  summary: RestoreSummary;
}

type BackupState =
  | { step: 'start' }
  | { step: 'working'; progress: BackupProgress }
  | { step: 'preview'; preview: RestorePreview }
  | { step: 'restored'; summary: RestoreSummary }
  | { step: 'failed'; failure: BackupFailure; defaultCause: OperationFailure; operation: Operation };

type Operation = (onProgress: ProgressListener) => Promise<BackupState>;

export interface BackupFlow {
  state: BackupState;
  startExport: () => void;
  chooseFile: () => void;
  confirmRestore: (backup: Backup) => void;
  /** Repeats the operation that failed. For a file, it opens the picker again. */
  retryOperation: () => void;
  /** Also cancels the operation in progress. */
  returnToStart: () => void;
}

const START: BackupState = { step: 'start' };

async function previewPickedFile(context: ServiceContext, onProgress: ProgressListener): Promise<BackupState> {
  const file = await context.adapters.fileSharing.pickFile();
  if (!file) return START;
  const backup = await readBackup(file, onProgress);
  const summary = await previewRestore(context, backup, onProgress);
  return { step: 'preview', preview: { fileName: file.name, backup, summary } };
}

function classifyError(error: unknown, defaultCause: OperationFailure): BackupFailure {
  if (error instanceof BackupFileError) {
    return { cause: defaultCause === 'exportFailed' ? 'exportTooLarge' : error.fault, recordIndex: error.recordIndex };
  }
  console.warn(error);
  return { cause: defaultCause };
}

/** The steps of the Backup screen. One operation runs at a time, so a double tap opens one picker or share sheet. */
export function useBackupFlow(): BackupFlow {
  const context = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState(START);
  const currentRunId = useRef<symbol | null>(null);

  useEffect(() => {
    return () => {
      currentRunId.current = null;
    };
  }, []);

  async function runOperation(defaultCause: OperationFailure, operation: Operation): Promise<void> {
    if (currentRunId.current) return;
    const runId = Symbol();
    currentRunId.current = runId;
    const isCanceled = (): boolean => currentRunId.current !== runId;

    const nextState = await operation((progress) => {
      // The exception stops a canceled operation at its next batch.
      if (isCanceled()) throw new Error('The operation was canceled');
      setState({ step: 'working', progress });
    }).catch((error: unknown): BackupState => {
      if (isCanceled()) return START;
      return { step: 'failed', failure: classifyError(error, defaultCause), defaultCause, operation };
    });

    if (isCanceled()) return;
    currentRunId.current = null;
    setState(nextState);
  }

  return {
    state,
    startExport: () =>
      void runOperation('exportFailed', async (onProgress) => {
        await exportBackup(context, onProgress);
        await refreshLocalQueries(queryClient, [EXPORT_STATUS_KEY]);
        return START;
      }),
    chooseFile: () => void runOperation('readFailed', (onProgress) => previewPickedFile(context, onProgress)),
    confirmRestore: (backup) =>
      void runOperation('restoreFailed', async (onProgress) => ({
        step: 'restored',
        summary: await restoreBackup(context, backup, onProgress),
      })),
    retryOperation: () => {
      if (state.step === 'failed') void runOperation(state.defaultCause, state.operation);
    },
    returnToStart: () => {
      currentRunId.current = null;
      setState(START);
    },
  };
}
