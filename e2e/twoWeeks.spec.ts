import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getCheckbox,
  getField,
  getOption,
  getTodoRow,
  openDetail,
  openNewEditor,
  openTab,
  saveEditor,
  setClock,
} from './support/app';
import { test } from './support/syncedDevices';

async function addFromPhrase(page: Page, text: string, chipLabel: string, subtaskTitles: string[] = []) {
  await openNewEditor(page);
  await getField(page, 'Title').fill(text);
  await getButton(page, chipLabel).tap();
  for (const [index, title] of subtaskTitles.entries()) {
    await getButton(page, 'Add sub-task').tap();
    await getField(page, `Sub-task ${index + 1}`).fill(title);
  }
  await saveEditor(page);
}

async function checkOffHabit(page: Page, title: string, expectedStreak: number) {
  await getCheckbox(page, title).tap();
  await expect(getTodoRow(page, title)).toContainText(`Day ${expectedStreak}`);
}

test('two weeks planned on two devices end with the same streaks and rate', async ({ openSyncedDevice }) => {
  test.slow();
  const phone = await openSyncedDevice({ now: '2027-03-01T06:00' });
  const tablet = await openSyncedDevice({ now: '2027-03-01T06:00' });

  async function startDay(dayOfMarch: number) {
    for (const page of [phone, tablet]) {
      await setClock(page, `2027-03-${String(dayOfMarch).padStart(2, '0')}T06:00`);
      await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    }
  }

  await test.step('Monday: plan a deadline, a routine and gym days', async () => {
    await addFromPhrase(phone, 'Tax return on Wednesday', 'Due Wed');
    await addFromPhrase(phone, 'Routine every day', 'Daily', ['Water', 'Stretch']);
    await addFromPhrase(phone, 'Gym every Mon and Wed', 'Mon, Wed');
    await openDetail(tablet, 'Routine');
    await getCheckbox(tablet, 'Water').tap();
    await getCheckbox(tablet, 'Stretch').tap();
    await getButton(tablet, 'Back').tap();
    await expect(getCheckbox(phone, 'Routine')).toBeChecked();
    await checkOffHabit(phone, 'Gym', 1);
  });

  await test.step('Wednesday: add the forgotten check of Tuesday, and change the gym days', async () => {
    await startDay(3);
    await openTab(phone, 'Calendar');
    await getOption(phone, /March 2,/).tap();
    await expect(getTodoRow(phone, 'Routine')).toContainText('Missed');
    await getCheckbox(phone, 'Routine').tap();
    await openTab(phone, 'Today');
    await checkOffHabit(phone, 'Routine', 3);
    await checkOffHabit(phone, 'Gym', 2);
    await expect(getTodoRow(tablet, 'Gym')).toContainText('Day 2');

    await openDetail(tablet, 'Gym');
    await getButton(tablet, 'Edit').tap();
    for (const weekday of ['Thursday', 'Monday', 'Wednesday']) await getCheckbox(tablet, weekday).tap();
    await saveEditor(tablet);
    await getButton(tablet, 'Back').tap();
  });

  await test.step('Thursday: finish the overdue deadline, then pause both habits for a holiday', async () => {
    await startDay(4);
    await expect(getTodoRow(phone, 'Tax return')).toContainText('Overdue');
    await checkOffHabit(phone, 'Gym', 3);
    await checkOffHabit(phone, 'Routine', 4);
    await getCheckbox(phone, 'Tax return').tap();
    await expect(phone.getByText('All done for today')).toBeVisible();
    for (const title of ['Gym', 'Routine']) {
      await openDetail(phone, title);
      for (const button of ['Pause until…', 'Pause', 'Back']) await getButton(phone, button).tap();
    }
  });

  await test.step('Next Thursday: both streaks continue', async () => {
    await startDay(11);
    await expect(getTodoRow(tablet, 'Routine')).toContainText('Day 4');
    await checkOffHabit(tablet, 'Routine', 5);
    await checkOffHabit(tablet, 'Gym', 4);
  });

  for (const page of [phone, tablet]) {
    await openTab(page, 'Stats');
    await getOption(page, '30 days').tap();
    await expect(page.getByText('10 of 10 done')).toBeVisible();
  }
});
