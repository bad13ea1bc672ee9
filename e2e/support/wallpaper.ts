import type { Page } from '@playwright/test';

import { PALETTE } from '@/constants/palette';
import { buildCategory, buildTask } from '@dev/testing/builders';

import { expect, getButton, getOption } from './app';

/** Returns one to-do for each title, each in a category of its own, in the order of `titles`. */
export function buildColoredTodos(titles: string[], colors: string[] = Object.values(PALETTE)) {
  return titles.flatMap((title, index) => {
    const category = buildCategory({ name: `Category ${index}`, colorHex: colors[index], sortOrder: index });
    return [category, buildTask({ title, categoryId: category.id })];
  });
}

export function getPreview(page: Page) {
  return page.getByRole('img', { name: /^Wallpaper preview/ });
}

export async function choosePhoto(page: Page, buffer: Buffer, buttonName = 'Choose photo') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).tap()]);
  await expect(getButton(page, 'Opening photo…')).toBeVisible();
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  // The browser build of the image manipulator resamples in JavaScript, which is slow for a large photo.
  await expect(getButton(page, 'Save to Photos')).toBeVisible({ timeout: 60_000 });
}

/** Returns the path of the downloaded image. */
export async function saveWallpaper(page: Page, buttonName = 'Save to Photos') {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).tap()]);
  return download.path();
}

/** Selects an option of the dev panel's Photos section. The app must be opened with `panel: 'on'`. */
export async function setPhotoLibraryMode(page: Page, optionName: string) {
  await getButton(page, 'Open dev panel').tap();
  await getOption(page, optionName).tap();
  await getButton(page, 'Close dev panel').tap();
}
