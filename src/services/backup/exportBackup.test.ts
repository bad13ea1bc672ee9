import { MAX_BACKUP_MEGABYTES } from '@/constants/backup';
import { buildTask } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import { exportBackup } from './exportBackup';

it('shares no file that is too large to restore', async () => {
  const device = await createTestDevice({ records: Array.from({ length: MAX_BACKUP_MEGABYTES }, () => buildTask()) });
  // Notes of 1 MB each reach the limit much faster than the 200,000 to-dos that a user would need.
  await device.database.runWrite((sql) => sql.runStatement('UPDATE task SET notes = ?', ['x'.repeat(1_000_000)]));

  await expect(exportBackup(device)).rejects.toMatchObject({ fault: 'tooLarge' });

  expect(await device.adapters.fileSharing.pickFile()).toBeNull();
});
