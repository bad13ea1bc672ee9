import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { APIRequestContext } from '@playwright/test';
import { WebSocket } from 'ws';

import type { PullResponse } from '@/api/generated/types.gen';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PREVIOUS_SCHEDULES,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS, SYNC_FORMAT_VERSION } from '@/constants/sync';
import { toDeletionMarker } from '@/domain/merge';
import { splitByBodySize } from '@/domain/pushBatches';
import type { SyncRecord } from '@/types/sync';
import { TEST_TOKEN_PREFIX } from '@dev/syncServer/addresses';
import {
  buildCategory,
  buildOccurrences,
  buildSubtask,
  buildSubtaskOccurrence,
  buildTask,
  TODAY,
} from '@dev/testing/builders';

import { expect } from './support/app';
import { RELAY_URL } from './support/relay';
import { test } from './support/syncedDevices';

/** Returns the protocol's calls for a new account. */
async function createAccount(request: APIRequestContext, serverUrl: string) {
  const token = TEST_TOKEN_PREFIX + randomUUID();
  const headers = { Authorization: `Bearer ${token}` };
  const sendPull = (params: Record<string, string> = {}) => request.get(`${serverUrl}/sync/pull`, { headers, params });
  const pullPage = async (since?: string | null): Promise<PullResponse> =>
    (await sendPull(since ? { since } : {})).json();
  const { epoch, accountKey } = await pullPage();
  const sendPush = (records: SyncRecord[], fields = {}) =>
    request.post(`${serverUrl}/sync/push`, {
      headers,
      data: { formatVersion: SYNC_FORMAT_VERSION, epoch, records, ...fields },
    });
  return { token, epoch, accountKey, sendPull, pullPage, sendPush };
}

async function openSocket(serverUrl: string, token: string) {
  const socket = new WebSocket(`${serverUrl}/sync/events`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  return socket;
}

async function readEvent(socket: WebSocket) {
  const [data] = await once(socket, 'message');
  return JSON.parse(String(data));
}

for (const serverName of ['relay', 'memory server']) {
  test.describe(`the ${serverName}`, () => {
    let serverUrl: string;
    let account: Awaited<ReturnType<typeof createAccount>>;

    test.beforeEach(async ({ request, memoryServer }) => {
      serverUrl = serverName === 'relay' ? RELAY_URL : memoryServer.url;
      account = await createAccount(request, serverUrl);
    });

    test('returns an empty page for a new account', async () => {
      expect(await account.pullPage()).toMatchObject({ formatVersion: 1, records: [], since: null, hasMore: false });
    });

    test('returns every type of record as it was pushed', async () => {
      const task = buildTask();
      const subtask = buildSubtask(task);
      const history = [...buildOccurrences(task, { [TODAY]: 'done' }), buildSubtaskOccurrence(subtask, TODAY)];
      const records = [buildCategory(), task, subtask, ...history, toDeletionMarker(buildTask())];

      await account.sendPush(records);

      expect((await account.pullPage()).records).toEqual(records);
    });

    test('returns a late push of an old edit after the cursor', async () => {
      await account.sendPush([buildTask()]);
      const { since } = await account.pullPage();
      const oldTask = buildTask({ updatedAt: '2001-01-01T00:00:00.000Z' });

      await account.sendPush([oldTask]);

      expect((await account.pullPage(since)).records).toEqual([oldTask]);
    });

    test('repeats the cursor when nothing is new', async () => {
      await account.sendPush([buildTask()]);
      const { since } = await account.pullPage();

      expect(await account.pullPage(since)).toMatchObject({ records: [], since, hasMore: false });
    });

    test('pages through concurrent pushes without skipping one', async () => {
      const tasks = Array.from({ length: 12 }, () => buildTask());
      await Promise.all(tasks.map((task) => account.sendPush([task])));

      const pages = [await account.pullPage()];
      while (pages.at(-1)?.hasMore) pages.push(await account.pullPage(pages.at(-1)?.since));

      expect(pages.length).toBeGreaterThan(1);
      expect(pages.flatMap((page) => page.records)).toEqual(expect.arrayContaining(tasks));
    });

    test('keeps accounts apart', async ({ request }) => {
      await account.sendPush([buildTask()]);

      const otherAccount = await createAccount(request, serverUrl);

      expect((await otherAccount.pullPage()).records).toEqual([]);
      expect(otherAccount.accountKey).not.toBe(account.accountKey);
    });

    test('reports the formatVersion of a newer app', async () => {
      await account.sendPush([buildTask()], { formatVersion: 2 });

      expect(await account.pullPage()).toMatchObject({ formatVersion: 2 });
    });

    test('answers a stale epoch with 409, the epoch and the account key', async () => {
      const stale = { epoch: randomUUID() };
      const { epoch, accountKey } = account;

      for (const response of [await account.sendPull(stale), await account.sendPush([buildTask()], stale)]) {
        expect(response.status()).toBe(409);
        expect(await response.json()).toMatchObject({ code: 'epochMismatch', epoch, accountKey });
      }
    });

    test('answers a missing token with 401', async ({ request }) => {
      const response = await request.get(`${serverUrl}/sync/pull`);

      expect(response.status()).toBe(401);
      expect(await response.json()).toMatchObject({ code: 'unauthorized' });
    });

    test('names the field of an invalid record without its value', async () => {
      const response = await account.sendPush([buildTask({ dueDate: 'private text' })]);

      expect(response.status()).toBe(422);
      expect(await response.json()).toMatchObject({ issues: [{ field: expect.stringContaining('dueDate') }] });
      expect(await response.text()).not.toContain('private text');
    });

    test('refuses more than MAX_PUSH_RECORDS', async () => {
      const markers = Array.from({ length: MAX_PUSH_RECORDS + 1 }, () => toDeletionMarker(buildTask()));

      expect((await account.sendPush(markers)).status()).toBe(422);
    });

    test('refuses more than MAX_PUSH_BYTES', async () => {
      expect((await account.sendPush([buildTask({ notes: 'x'.repeat(MAX_PUSH_BYTES) })])).status()).toBe(413);
    });

    test('accepts the largest records and batches that the app writes', async () => {
      const schedule = { recurrence: 'weekly', weekdays: [1, 2, 3, 4, 5, 6, 7], startDate: TODAY, endDate: TODAY };
      const texts = { title: '😀'.repeat(MAX_TITLE_LENGTH), notes: '😀'.repeat(MAX_NOTES_LENGTH) };
      const records = [
        buildCategory({ name: '😀'.repeat(MAX_CATEGORY_NAME_LENGTH) }),
        buildTask({ ...texts, previousSchedules: Array(MAX_PREVIOUS_SCHEDULES).fill(schedule) }),
        ...Array.from({ length: 60 }, () => buildTask(texts)),
      ];

      const responses = await Promise.all(splitByBodySize(records).map((batch) => account.sendPush(batch)));

      expect(responses.map((response) => response.status())).toEqual([200, 200]);
    });

    test('sends ready, then changed after a push', async () => {
      const socket = await openSocket(serverUrl, account.token);

      const firstEvent = await readEvent(socket);
      const [secondEvent] = await Promise.all([readEvent(socket), account.sendPush([buildTask()])]);
      socket.close();

      expect([firstEvent, secondEvent]).toEqual([{ type: 'ready' }, { type: 'changed' }]);
    });

    test('closes the socket of a refused token with 4401', async () => {
      const [closeCode] = await once(await openSocket(serverUrl, 'unknown.token'), 'close');

      expect(closeCode).toBe(4401);
    });
  });
}
