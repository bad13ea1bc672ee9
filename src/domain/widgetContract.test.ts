import { readWidgetFixtures } from '@dev/testing/widgetFixtures';

import { needsOutline } from './colors';
import { buildReminderId } from './reminders';
import { parseWidgetIntent } from './widgetIntent';
import appContract from '../../fixtures/widget/app-contract.json';
import outlineCases from '../../fixtures/widget/outline-cases.json';

describe('parseWidgetIntent', () => {
  it.each(readWidgetFixtures('intents'))('accepts $fileName, as the native cores write it', ({ text }) => {
    expect(parseWidgetIntent(text)).toEqual(JSON.parse(text));
  });

  it.each(readWidgetFixtures('invalid-intents'))('rejects $fileName', ({ text }) => {
    expect(parseWidgetIntent(text)).toBeNull();
  });

  it('converts the id to lower case', () => {
    const text = JSON.stringify({ formatVersion: 1, id: 'AB-12', taskId: 'gym', date: '2027-03-01', createdAtMs: 0 });

    expect(parseWidgetIntent(text)?.id).toBe('ab-12');
  });
});

describe('the rules that the native cores repeat', () => {
  it('derives the same reminder id', () => {
    expect(buildReminderId(appContract.taskId, appContract.date)).toBe(appContract.reminderId);
  });

  it.each(outlineCases)('outlines $name: $expected', ({ colorHex, backgroundHex, expected }) => {
    expect(needsOutline(colorHex, backgroundHex)).toBe(expected);
  });
});
