import { buildTask } from '@dev/testing/builders';
import { TEST_ACCOUNT } from '@dev/testing/memoryRelayAccess';
import { editTask } from '@dev/testing/plannerActions';
import { storeRecords } from '@dev/testing/storeRecords';
import { createSyncedDevice, createSyncedPair, readRecord, syncDevices } from '@dev/testing/syncedDevices';

import { confirmUpload, syncOnce } from './syncOnce';
import { loadSyncStatus } from './syncStatus';

jest.useFakeTimers();

const task = buildTask();

async function createAccountWithTask() {
  const pair = await createSyncedPair({ records: [task] });
  return { ...pair, account: pair.server.getAccount(TEST_ACCOUNT) };
}

describe('after the relay rebuilt its index', () => {
  it('a device uploads nothing that the cloud still holds', async () => {
    const { server, account, phone } = await createAccountWithTask();
    account.rebuildIndex();

    await syncOnce(phone);

    expect(await loadSyncStatus(phone)).toMatchObject({ syncState: 'idle', pendingCount: 0 });
    expect(server.requestLog).not.toContain('push');
  });

  it('a device uploads the records of a lost batch', async () => {
    const { account, tablet } = await createAccountWithTask();
    const remainingTask = buildTask();
    account.emptyCloud();
    account.appendBatch({ formatVersion: 1, records: [remainingTask] });

    await syncOnce(tablet);

    expect(account.listRecords()).toEqual([remainingTask, task]);
  });

  it('a sync whose push is refused starts again', async () => {
    const { server, account, phone } = await createAccountWithTask();
    await editTask(phone, task.id, { title: 'Edited' });
    server.setFault({ endpoint: 'push', delayMs: 1000 });
    const sync = syncOnce(phone);
    await jest.advanceTimersByTimeAsync(500);

    account.rebuildIndex();
    await Promise.all([sync, jest.advanceTimersByTimeAsync(2000)]);

    expect(account.listRecords().at(-1)).toMatchObject({ title: 'Edited' });
  });

  it('a device without records asks nothing', async () => {
    const { server, phone } = await createSyncedPair();
    server.getAccount(TEST_ACCOUNT).rebuildIndex();

    await syncOnce(phone);

    expect(await loadSyncStatus(phone)).toMatchObject({ syncState: 'idle' });
  });
});

describe('after the cloud was emptied', () => {
  it('a device keeps its records and asks before it uploads', async () => {
    const { account, phone } = await createAccountWithTask();
    account.emptyCloud();

    await syncOnce(phone);

    expect(await loadSyncStatus(phone)).toMatchObject({
      failureCause: 'cloudEmptied',
      unconfirmedEpoch: account.getEpoch(),
    });
    expect(await readRecord(phone, task)).toEqual(task);
    expect(account.listRecords()).toEqual([]);
  });

  it('the question remains when a new device adds a record', async () => {
    const { server, account, phone } = await createAccountWithTask();
    account.emptyCloud();

    await syncDevices(phone, await createSyncedDevice(server, { records: [buildTask()] }), phone);

    expect(await loadSyncStatus(phone)).toMatchObject({ failureCause: 'cloudEmptied' });
  });

  it('confirming uploads every record', async () => {
    const { account, tablet } = await createAccountWithTask();
    account.emptyCloud();
    await syncOnce(tablet);

    await confirmUpload(tablet, account.getEpoch());

    expect(account.listRecords()).toEqual([task]);
  });
});

describe('after a switch to another account', () => {
  const otherTask = buildTask({ title: 'Bob’s task' });

  async function switchAccount() {
    const { server, account, phone } = await createAccountWithTask();
    await syncOnce(await createSyncedDevice(server, { account: 'bob', records: [otherTask] }));
    phone.relay.setAccount('bob');
    await syncOnce(phone);
    return { server, phone, firstAccount: account, otherAccount: server.getAccount('bob') };
  }

  it('a device asks before it merges or uploads', async () => {
    const { phone, otherAccount } = await switchAccount();

    expect(await loadSyncStatus(phone)).toMatchObject({
      failureCause: 'accountChanged',
      unconfirmedEpoch: otherAccount.getEpoch(),
    });
    expect(await readRecord(phone, otherTask)).toBeUndefined();
    expect(otherAccount.listRecords()).toEqual([otherTask]);
  });

  it('confirming merges in both directions', async () => {
    const { phone, otherAccount } = await switchAccount();

    await confirmUpload(phone, otherAccount.getEpoch());

    expect(await readRecord(phone, otherTask)).toEqual(otherTask);
    expect(otherAccount.listRecords()).toEqual([otherTask, task]);
  });

  it('a confirmation does not apply to a third account', async () => {
    const { server, phone, otherAccount } = await switchAccount();
    phone.relay.setAccount('carol');

    await confirmUpload(phone, otherAccount.getEpoch());

    expect(server.getAccount('carol').listRecords()).toEqual([]);
  });

  it('returning to the first account resumes sync without a question', async () => {
    const { phone, firstAccount } = await switchAccount();
    const addedTask = buildTask();
    await storeRecords(phone, [addedTask]);

    phone.relay.setAccount(TEST_ACCOUNT);
    await syncOnce(phone);

    expect(firstAccount.listRecords()).toEqual([task, addedTask]);
  });
});
