import { PALETTE } from '@/constants/palette';
import { buildCategory, buildOccurrences, buildSubtask, buildTask, TODAY } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import snapshotFixture from '../../../fixtures/widget/snapshot.json';
import { setCompletion } from '../completion';
import { loadWidgetSnapshot } from './snapshot';

function buildFixtureRecords() {
  const dueDate = '2027-03-01';
  const work = buildCategory({ colorHex: PALETTE.Blue, sortOrder: 0 });
  const health = buildCategory({ colorHex: PALETTE.Green, sortOrder: 1 });
  const habit = { categoryId: health.id, dueDate, recurrence: 'daily' } as const;
  const roadmap = buildTask({
    id: 'roadmap',
    title: 'Prepare the roadmap review',
    categoryId: work.id,
    dueDate,
    dueTime: '15:00',
  });
  const gym = buildTask({ ...habit, id: 'gym', title: 'Gym', dueTime: '18:30', repeatEndDate: '2027-03-03' });
  const vitamins = buildTask({ ...habit, id: 'vitamins', title: 'Vitamins', repeatEndDate: '2027-03-02' });
  const parcel = buildTask({ id: 'parcel', title: 'Return the “café” parcel 📦', dueDate });
  return [
    ...[work, health, parcel, vitamins, gym, roadmap],
    buildTask({ id: 'plumber', title: 'Call the plumber', dueDate: '2027-03-02' }),
    buildTask({ id: 'tax', dueDate: '2027-02-20' }),
    buildSubtask(roadmap, { id: 'outline', title: 'Write the outline', sortOrder: 0, done: true }),
    buildSubtask(roadmap, { id: 'slide', title: 'Update the timeline slide', sortOrder: 1 }),
    buildSubtask(roadmap, { id: 'agenda', title: 'Send the agenda', sortOrder: 2 }),
    buildSubtask(gym, { id: 'stretch', title: 'Stretch' }),
    buildSubtask(parcel, { id: 'label', title: 'Print the label', done: true }),
    ...buildOccurrences(vitamins, { [dueDate]: 'done' }),
  ];
}

describe('loadWidgetSnapshot', () => {
  it('produces the days of the fixture that the native cores read', async () => {
    const device = await createTestDevice({ now: '2027-03-01T09:00', records: buildFixtureRecords() });

    const snapshot = await loadWidgetSnapshot(device);

    const upcomingDays = snapshot.upcomingDays.slice(0, snapshotFixture.upcomingDays.length);
    expect({ ...snapshot, upcomingDays }).toEqual(snapshotFixture);
  });

  it('includes the next 14 days', async () => {
    const { upcomingDays } = await loadWidgetSnapshot(await createTestDevice({ now: '2027-03-25T09:00' }));

    expect(upcomingDays).toHaveLength(14);
    expect(upcomingDays.at(-1)?.date).toBe('2027-04-08');
  });

  it('excludes a skipped occurrence', async () => {
    const task = buildTask({ recurrence: 'daily' });
    const device = await createTestDevice({ records: [task, ...buildOccurrences(task, { [TODAY]: 'skipped' })] });

    expect((await loadWidgetSnapshot(device)).items).toEqual([]);
  });

  it('excludes undated and deleted tasks', async () => {
    const records = [
      buildTask({ dueDate: null }),
      buildTask({ deleted: true }),
      buildTask({ dueDate: '2027-03-01', deleted: true }),
    ];

    expect(await loadWidgetSnapshot(await createTestDevice({ records }))).toMatchObject({
      items: [],
      overdueTaskIds: [],
    });
  });

  it('has one open item for a task that is due on the last day of its previous schedule', async () => {
    const task = buildTask({
      previousSchedules: [{ recurrence: 'daily', weekdays: [], startDate: TODAY, endDate: TODAY }],
    });
    const device = await createTestDevice({ records: [task, ...buildOccurrences(task, { [TODAY]: 'done' })] });

    expect((await loadWidgetSnapshot(device)).items).toMatchObject([{ taskId: task.id, done: false }]);
  });

  it('lets a check-off that starts later finish first', async () => {
    const task = buildTask();
    const device = await createTestDevice({ records: [task] });

    const snapshotRead = loadWidgetSnapshot(device).then(() => 'snapshot');
    const checkOff = setCompletion(device, { taskId: task.id, occurrenceDate: null, done: true }).then(
      () => 'check-off',
    );

    expect(await Promise.race([snapshotRead, checkOff])).toBe('check-off');
  });
});
