import { fireEvent, screen } from 'expo-router/testing-library';

import type { PickedFile } from '@/adapters/fileSharing';
import { dumpDatabase } from '@dev/testing/backupActions';
import { buildBackupText } from '@dev/testing/backupFiles';
import { buildCategory, buildTask } from '@dev/testing/builders';
import { ignoreNextWarning } from '@dev/testing/console';
import { buildPickedFile, createMemoryFileSharing } from '@dev/testing/memoryFileSharing';
import { advanceTime, pressControl, renderApp } from '@dev/testing/renderApp';

const BACKUP_TEXT = buildBackupText([buildCategory(), buildTask({ title: 'Pay rent' })]);
const BACKUP_FILE = buildPickedFile(BACKUP_TEXT);

async function chooseFile(file: PickedFile | null) {
  const device = await renderApp({ url: '/backup', adapters: { fileSharing: createMemoryFileSharing(file) } });
  await pressControl('button', 'Choose a backup file');
  return device;
}

async function renderWithShareSheet(shareFile: jest.Mock) {
  const fileSharing = { ...createMemoryFileSharing(), shareFile };
  await renderApp({ url: '/backup', records: [buildTask()], adapters: { fileSharing } });
}

describe('Backup', () => {
  it('offers no export on a fresh install', async () => {
    await renderApp({ url: '/backup' });

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export backup' })).toBeNull();
  });

  it('shows the time of the last export', async () => {
    await renderWithShareSheet(jest.fn());

    await pressControl('button', 'Export backup');

    expect(screen.getByText('Mar 10 at 09:41')).toBeOnTheScreen();
  });

  it('opens one share sheet for a double tap', async () => {
    const shareFile = jest.fn();
    await renderWithShareSheet(shareFile);

    fireEvent.press(screen.getByRole('button', { name: 'Export backup' }));
    await pressControl('button', 'Export backup');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('says so when the export fails', async () => {
    ignoreNextWarning();
    await renderWithShareSheet(jest.fn().mockRejectedValue(new Error('ENOSPC')));

    await pressControl('button', 'Export backup');

    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  });

  it('stays at the start when the picker is canceled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
  });

  it('previews the date and the changes of a backup', async () => {
    await chooseFile(BACKUP_FILE);

    expect(screen.getByText('Backup from Mar 8 at 18:30')).toBeOnTheScreen();
    expect(screen.getByText('1 to-do, 1 category')).toBeOnTheScreen();
  });

  it('stores nothing when the preview is canceled', async () => {
    const device = await chooseFile(BACKUP_FILE);

    await pressControl('button', 'Cancel');

    expect((await dumpDatabase(device)).records).toEqual([]);
  });

  it('shows no preview for a file whose check was canceled', async () => {
    const readText = () => new Promise<string>((resolve) => setTimeout(() => resolve(BACKUP_TEXT), 1000));
    await chooseFile({ ...BACKUP_FILE, readText });

    await pressControl('button', 'Cancel');
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
  });

  it('leads to the restored to-dos', async () => {
    await chooseFile(BACKUP_FILE);

    await pressControl('button', 'Restore');
    await pressControl('button', 'Go to Today');

    expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeOnTheScreen();
  });

  it('retries a failed restore without asking for the file again', async () => {
    ignoreNextWarning();
    const device = await chooseFile(BACKUP_FILE);
    device.setDatabaseFault('write');
    await pressControl('button', 'Restore');
    device.setDatabaseFault(null);

    await pressControl('button', 'Retry');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('names the entry that is invalid', async () => {
    await chooseFile(buildPickedFile(BACKUP_TEXT.replace('Pay rent', '')));

    expect(screen.getByText(/^Entry 2 has a missing or invalid value/)).toBeOnTheScreen();
  });

  it('says so when the device cannot read the file', async () => {
    ignoreNextWarning();

    await chooseFile({ ...BACKUP_FILE, readText: () => Promise.reject(new Error('EIO')) });

    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
  });
});
