import { type ExportStatus, loadExportStatus } from '@/services/backup/exportBackup';

import { buildLocalQuery, useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';

export const EXPORT_STATUS_KEY = 'exportStatus';

export function useExportStatus(): ExportStatus | undefined {
  const context = useServices();
  return useLocalQuery(buildLocalQuery([EXPORT_STATUS_KEY], () => loadExportStatus(context)));
}
