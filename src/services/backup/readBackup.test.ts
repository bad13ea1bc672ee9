import { readFileSync } from 'node:fs';

import { MAX_BACKUP_BYTES } from '@/constants/backup';
import { restoreFromFile } from '@dev/testing/backupActions';
import { buildBackupText } from '@dev/testing/backupFiles';
import { buildCategory, buildTask } from '@dev/testing/builders';
import { buildPickedFile } from '@dev/testing/memoryFileSharing';
import { listTodosOn } from '@dev/testing/plannerActions';
import { createTestDevice } from '@dev/testing/testDevice';

import { readBackup } from './readBackup';

const VERSION_1_TEXT = readFileSync('fixtures/backup/version-1.json', 'utf8');
const VERSION_1 = JSON.parse(VERSION_1_TEXT);

function readText(text: string) {
  return readBackup(buildPickedFile(text));
}

describe('readBackup', () => {
  it('opens a version 1 file, as every later release must', async () => {
    const device = await createTestDevice();

    await restoreFromFile(device, buildPickedFile(VERSION_1_TEXT));

    expect(await listTodosOn(device, '2027-03-08')).toMatchObject([
      {
        title: 'Morning stretch',
        status: 'done',
        dueTime: '07:00',
        category: { name: 'Health', colorHex: '#1F9D55' },
        subtasks: [{ title: 'Neck and shoulders', done: true }],
      },
    ]);
  });

  it.each([
    ['a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(VERSION_1, null, '\t')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(VERSION_1).reverse()))],
    ['unknown keys', VERSION_1_TEXT.replaceAll('{', '{"comment": "added",')],
  ])('ignores %s', async (_variant, text) => {
    expect((await readText(text)).records).toEqual(VERSION_1.records);
  });

  it.each([
    ['an empty file', ' \n', 'empty'],
    ['plain text', 'Buy milk', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['the backup of another app', '{"formatVersion": 1, "records": []}', 'foreign'],
    ['a file without its second half', VERSION_1_TEXT.slice(0, VERSION_1_TEXT.length / 2), 'truncated'],
    ['a file without its last brace', VERSION_1_TEXT.trim().slice(0, -1), 'truncated'],
    ['a newer version with another layout', '{"format": "dayhue-backup", "formatVersion": 2}', 'newerVersion'],
    ['a complete file with a syntax error', VERSION_1_TEXT.replace('null', 'NaN'), 'invalid'],
    ['a file without a version', JSON.stringify({ ...VERSION_1, formatVersion: undefined }), 'invalid'],
    ['a file without records', JSON.stringify({ ...VERSION_1, records: undefined }), 'invalid'],
  ])('names the fault of %s', async (_description, text, fault) => {
    await expect(readText(text)).rejects.toMatchObject({ fault });
  });

  it.each([
    ['an empty title', buildTask({ title: '' })],
    ['a title of 201 characters', buildTask({ title: 'a'.repeat(201) })],
    ['an unpaired surrogate', buildCategory({ name: 'Work \ud83d' })],
    ['a NUL character', buildTask({ notes: 'a\0b' })],
    ['29 February of a common year', buildTask({ dueDate: '2027-02-29' })],
    ['a timestamp on 31 April', buildTask({ updatedAt: '2027-04-31T00:00:00.000Z' })],
    ['a weekly schedule without weekdays', buildTask({ recurrence: 'weekly', weekdays: [] })],
    ['more than 7 weekdays', buildTask({ recurrence: 'weekly', weekdays: Array(8).fill(1) })],
  ])('names the record that has %s', async (_description, record) => {
    const text = buildBackupText([buildTask(), record]);

    await expect(readText(text)).rejects.toMatchObject({ fault: 'invalid', recordIndex: 1 });
  });

  it('refuses two records with one id', async () => {
    const task = buildTask();

    await expect(readText(buildBackupText([task, task]))).rejects.toMatchObject({ fault: 'invalid', recordIndex: 1 });
  });

  it('counts the length of a title in code points', async () => {
    const task = buildTask({ title: '🌱'.repeat(200) });

    expect((await readText(buildBackupText([task]))).records).toEqual([task]);
  });

  it('refuses a file over the size limit without reading it', async () => {
    const file = { name: 'video.mp4', byteCount: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

    await expect(readBackup(file)).rejects.toMatchObject({ fault: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });
});
