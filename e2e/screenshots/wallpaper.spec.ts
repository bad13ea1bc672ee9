import { copyFile, mkdir } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { PALETTE } from '@/constants/palette';

import { captureState, VIEWPORTS } from './capture';
import { expect, getButton, getOption, openApp, test } from '../support/app';
import { createLandscapePhoto, createPlainPhoto } from '../support/images';
import { buildColoredTodos, choosePhoto, getPreview, saveWallpaper, setPhotoLibraryMode } from '../support/wallpaper';

const MANY_TITLES = [
  'Prepare the roadmap review',
  'Call the plumber about the kitchen tap and ask for a quote',
  'Gym',
  'Write to the school about the trip in May, ask whether the deposit can be paid in two parts, and find out who is driving on the Friday',
  'Spanish, 15 minutes',
  'Renew the passport before the summer holidays',
  'Water the plants',
  'Book a table for Saturday',
  'Buy stamps',
  'Back up the laptop',
];

async function openMaker(page: Page, panel = 'off') {
  await openApp(page, { path: '/wallpaper', parameters: { data: 'sample', panel } });
  await expect(getPreview(page)).toBeVisible();
}

async function exportSavedImage(page: Page, name: string) {
  await mkdir('screenshots', { recursive: true });
  await copyFile(await saveWallpaper(page), `screenshots/${name}.png`);
}

for (const [device, viewport] of Object.entries({ ...VIEWPORTS, landscape: { width: 844, height: 390 } })) {
  test.describe(device, () => {
    test.use({ viewport });

    test('no photo yet, then saved', async ({ page }) => {
      await openMaker(page);
      await captureState(page, `${device}-wallpaper`, 'Save to Photos');
      await exportSavedImage(page, `${device}-wallpaper-image`);
      await captureState(page, `${device}-wallpaper-saved`, 'Saved to Photos');
    });
  });
}

test('photo', async ({ page }) => {
  await openMaker(page);
  await choosePhoto(page, await createLandscapePhoto());
  await getOption(page, 'Top').tap();
  await captureState(page, 'wallpaper-photo', 'Save to Photos');
  await exportSavedImage(page, 'wallpaper-photo-image');
});

test('more than 8 to-dos, one in a very dark color, over a white photo', async ({ page }) => {
  const colors = ['#0A0A30', ...Object.values(PALETTE)];
  await openApp(page, { path: '/wallpaper', records: buildColoredTodos(MANY_TITLES, colors) });
  await choosePhoto(page, await createPlainPhoto('#FFFFFF'));
  await captureState(page, 'wallpaper-overflow', '+2 more');
  await exportSavedImage(page, 'wallpaper-overflow-image');
});

test('8 long titles on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.small);
  await openApp(page, { path: '/wallpaper', records: buildColoredTodos(Array(9).fill(MANY_TITLES[3])) });
  await getOption(page, 'Forest').tap();
  await captureState(page, 'small-wallpaper-long-titles', '+1 more');
  await exportSavedImage(page, 'small-wallpaper-long-titles-image');
});

test('nothing due', async ({ page }) => {
  await openApp(page, { path: '/wallpaper' });
  await getOption(page, 'Ocean').tap();
  await captureState(page, 'wallpaper-nothing-due', 'No to-dos to show');
});

test('unreadable photo', async ({ page }) => {
  await openMaker(page);
  await getOption(page, 'Forest').tap();
  await choosePhoto(page, Buffer.from('not an image'));
  await captureState(page, 'wallpaper-unreadable-photo', 'Couldn’t open that photo');
});

const SAVE_STATES = [
  { name: 'saving', mode: 'Slow photo save', text: 'Saving…' },
  { name: 'failed', mode: 'Fail photo save', text: 'Couldn’t save to Photos' },
  { name: 'denied', mode: 'Deny photos', text: 'Open Settings' },
];

for (const { name, mode, text } of SAVE_STATES) {
  test(name, async ({ page }) => {
    await openMaker(page, 'on');
    await setPhotoLibraryMode(page, mode);
    await page.addStyleTag({ content: '[aria-label="Open dev panel"] { visibility: hidden }' });
    await getOption(page, 'Dawn').tap();
    await getButton(page, 'Save to Photos').tap();
    await captureState(page, `wallpaper-${name}`, text);
  });
}
