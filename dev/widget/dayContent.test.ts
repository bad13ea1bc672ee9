import { buildDayContent, type DayContent, getRowId, selectRows } from './dayContent';
import contentCases from '../../fixtures/widget/content-cases.json';
import rowSelectionCases from '../../fixtures/widget/row-selection-cases.json';
import snapshot from '../../fixtures/widget/snapshot.json';
import { createMemoryWidgetContainer } from '../testing/memoryWidgetContainer';
import { readWidgetFixtures } from '../testing/widgetFixtures';

const snapshotText = JSON.stringify(snapshot);

function summarizeContent({ totalCount, openCount, overdueCount, rows }: DayContent) {
  return { totalCount, openCount, overdueCount, rowIds: rows.map(getRowId) };
}

describe('buildDayContent', () => {
  it.each(contentCases)('$name', async ({ date, taps, expected }) => {
    const container = createMemoryWidgetContainer();
    await container.writeSnapshot(snapshotText);
    for (const tap of taps) container.recordTap(tap, new Date(0));

    const content = buildDayContent(container.getFiles(), date);

    expect(content && summarizeContent(content)).toEqual(expected);
  });

  it.each(readWidgetFixtures('invalid-snapshots'))('has no content for $fileName', ({ text }) => {
    expect(buildDayContent({ snapshotText: text, intentTexts: {} }, snapshot.date)).toBeNull();
  });
});

describe('selectRows', () => {
  it.each(rowSelectionCases)('$name', ({ maxRowCount, includesSubtasks, expectedRowIds, expectedHiddenCount }) => {
    const content = buildDayContent({ snapshotText, intentTexts: {} }, snapshot.date)!;

    const { visibleRows, hiddenCount } = selectRows(content, { maxRowCount, includesSubtasks });

    expect(visibleRows.map(getRowId)).toEqual(expectedRowIds);
    expect(hiddenCount).toBe(expectedHiddenCount);
  });
});
