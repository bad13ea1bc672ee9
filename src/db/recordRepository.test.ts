import { buildSampleRecords } from '@dev/sampleData/sampleRecords';
import { buildTask, TODAY } from '@dev/testing/builders';
import { createTestDevice } from '@dev/testing/testDevice';

import { findRecords } from './recordRepository';

it('reads every record type back as it was stored', async () => {
  const records = buildSampleRecords(TODAY);
  const { database } = await createTestDevice({ records });

  const stored = await database.runRead((sql) => findRecords(sql, records));

  expect(records.map((record) => stored.get(record.id))).toEqual(records);
});

it.each([`"double" 'single' \\ ; --`, '👩‍👩‍👧 🎉', '买牛奶', 'اشترِ الحليب', '007', '[1]', 'null'])(
  'stores the title %j unchanged',
  async (title) => {
    const task = buildTask({ title });
    const { database } = await createTestDevice({ records: [task] });

    expect((await database.runRead((sql) => findRecords(sql, [task]))).get(task.id)).toEqual(task);
  },
);
