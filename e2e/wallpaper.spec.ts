import type { Page } from '@playwright/test';

import { PALETTE } from '@/constants/palette';
import { WALLPAPER_COLORS, WALLPAPER_GRADIENTS } from '@/constants/wallpaper';
import { getTitleColor } from '@/domain/wallpaper/content';

import { expect, getButton, getOption, openApp, openTab, test } from './support/app';
import { createMarkerPhoto, createPlainPhoto, decodeImage, FILL_COLOR, MARKER_COLOR } from './support/images';
import { buildColoredTodos, choosePhoto, getPreview, saveWallpaper, setPhotoLibraryMode } from './support/wallpaper';

const SCREEN_PIXELS = { width: 780, height: 1688 };
/** On a 390 by 844 iPhone, the widgets under the clock end at 284 points and the shortcut buttons start at 744. */
const CLOCK_BOTTOM_PIXEL = 284 * 2;
const SHORTCUTS_TOP_PIXEL = 744 * 2;
/** A color bar alone is about 8 pixels wide, so a wider area of its color includes the title. */
const MIN_TITLE_WIDTH_PIXELS = 150;
const JPEG_TOLERANCE = 110;
const TITLES = ['Prepare the review', 'Go for a run', 'Call the plumber'];

async function openMaker(page: Page, titles = TITLES, colors?: string[]) {
  await openApp(page, { path: '/wallpaper', records: buildColoredTodos(titles, colors), parameters: { panel: 'on' } });
  await expect(getPreview(page)).toContainText(titles[0]!);
}

async function removeDim(page: Page) {
  await page.getByRole('slider', { name: 'Dim' }).click({ position: { x: 1, y: 10 } });
  await expect(page.getByText('0%', { exact: true })).toBeVisible();
}

test('saves an image of the screen size with three titles in their colors @check-11', async ({ page }) => {
  const colors = [PALETTE.Blue, PALETTE.Green, PALETTE.Orange];
  await openApp(page, { records: buildColoredTodos(TITLES, colors) });
  await openTab(page, 'Settings');
  await getButton(page, 'Wallpaper maker').tap();
  await choosePhoto(page, await createPlainPhoto('#FFFFFF'));

  const image = await decodeImage(await saveWallpaper(page));

  expect(image).toMatchObject(SCREEN_PIXELS);
  for (const color of colors) {
    const { left, right } = image.findColor(color);
    expect(right - left, color).toBeGreaterThan(MIN_TITLE_WIDTH_PIXELS);
  }
  await expect(page.getByRole('dialog', { name: 'Saved to Photos' })).toBeVisible();
});

test('dims the photo by the chosen percentage', async ({ page }) => {
  await openMaker(page);
  await choosePhoto(page, await createPlainPhoto('#FFFFFF'));

  const image = await decodeImage(await saveWallpaper(page));

  expect(image.getPixelColor(0, 0)).toBe('#BFBFBF');
});

test('leaves the clock guide out of the saved image', async ({ page }) => {
  await openMaker(page);
  await choosePhoto(page, await createPlainPhoto('#000000'));

  const image = await decodeImage(await saveWallpaper(page));

  expect(image.findColor('#FFFFFF', 200).top).toBeGreaterThan(CLOCK_BOTTOM_PIXEL);
});

test('saves a built-in gradient without a photo', async ({ page }) => {
  await openMaker(page);
  await getOption(page, 'Forest').tap();
  await removeDim(page);

  const image = await decodeImage(await saveWallpaper(page));

  expect(image.getPixelColor(0, image.height - 1)).toBe(WALLPAPER_GRADIENTS.forest.hills[2]);
});

test('draws the title of a very dark category in a lighter shade', async ({ page }) => {
  await openMaker(page, ['Prepare the review'], ['#0A0A30']);

  const { left, right } = (await decodeImage(await saveWallpaper(page))).findColor(getTitleColor('#0A0A30'));

  expect(right - left).toBeGreaterThan(MIN_TITLE_WIDTH_PIXELS);
});

test('shows the first 8 of 11 to-dos and "+3 more"', async ({ page }) => {
  const colors = Object.values(PALETTE).slice(0, 11);
  await openMaker(
    page,
    colors.map((_, index) => `Errand ${index + 1}`),
  );

  const image = await decodeImage(await saveWallpaper(page));

  expect(colors.filter((color) => image.findColor(color).pixelCount > 0)).toEqual(colors.slice(0, 8));
  expect(image.findColor(WALLPAPER_COLORS.secondaryText).bottom).toBeGreaterThan(image.findColor(colors[7]!).bottom);
  await expect(page.getByTestId('wallpaper-capture-view')).toContainText('+3 more');
});

for (const position of ['Top', 'Middle', 'Bottom']) {
  test(`keeps 8 long titles between the clock and the shortcuts at position ${position}`, async ({ page }) => {
    const colors = Object.values(PALETTE).slice(0, 8);
    await openMaker(
      page,
      colors.map(() => 'Write to the whole team about Wednesday. '.repeat(5).slice(0, 200)),
    );
    await getOption(page, position).tap();

    const image = await decodeImage(await saveWallpaper(page));

    const panel = image.findColor(WALLPAPER_COLORS.panel);
    expect(panel.top).toBeGreaterThan(CLOCK_BOTTOM_PIXEL);
    expect(panel.bottom).toBeLessThan(SHORTCUTS_TOP_PIXEL);
    for (const title of colors.map((color) => image.findColor(color))) {
      expect(title.right - title.left).toBeGreaterThan(MIN_TITLE_WIDTH_PIXELS);
      expect(title.right).toBeLessThan(panel.right);
      expect(title.bottom).toBeLessThan(panel.bottom);
    }
  });
}

test('moves the list down from Top to Middle to Bottom', async ({ page }) => {
  await openMaker(page);
  const panelTops: number[] = [];

  for (const position of ['Top', 'Middle', 'Bottom']) {
    await getOption(page, position).tap();
    panelTops.push((await decodeImage(await saveWallpaper(page))).findColor(WALLPAPER_COLORS.panel).top);
    await getButton(page, 'Done').tap();
  }

  expect(panelTops[1]).toBeGreaterThan(panelTops[0]! + 200);
  expect(panelTops[2]).toBeGreaterThan(panelTops[1]! + 200);
});

const PHOTOS = [
  { name: 'portrait', width: 1500, height: 2000 },
  { name: 'landscape', width: 2400, height: 1350 },
  { name: 'rotated-by-EXIF', width: 1500, height: 2000, isRotated: true },
  { name: 'tiny', width: 80, height: 80 },
  { name: '48-megapixel', width: 8000, height: 6000 },
];

for (const { name, isRotated, ...size } of PHOTOS) {
  test(`fills the screen with a ${name} photo, upright and undistorted`, async ({ page }) => {
    await openMaker(page);
    await removeDim(page);
    await choosePhoto(page, await createMarkerPhoto(size, isRotated));

    const image = await decodeImage(await saveWallpaper(page));

    const { width, height } = SCREEN_PIXELS;
    const marker = image.findColor(MARKER_COLOR, JPEG_TOLERANCE);
    expect(image.findColor(FILL_COLOR, JPEG_TOLERANCE)).toMatchObject({
      left: 0,
      top: 0,
      right: width,
      bottom: height,
    });
    expect(marker.top / height).toBeCloseTo(0.1);
    expect((marker.bottom - marker.top) / height).toBeCloseTo(0.2);
    expect((marker.right - marker.left) / height).toBeCloseTo(0.2);
  });
}

test('recovers from a file that is not an image', async ({ page }) => {
  await openMaker(page);

  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText('Couldn’t open that photo')).toBeVisible();
  await choosePhoto(page, await createPlainPhoto('#FFFFFF'), 'Retry');

  await expect(getOption(page, 'Your photo')).toBeChecked();
  await expect(page.getByText('Couldn’t open that photo')).toHaveCount(0);
});

test('saves the chosen photo after the permission is granted in the system settings', async ({ page }) => {
  await openMaker(page);
  await setPhotoLibraryMode(page, 'Deny photos');
  await choosePhoto(page, await createPlainPhoto('#FFFFFF'));
  await getButton(page, 'Save to Photos').tap();

  await getButton(page, 'Open Settings').tap();
  const image = await decodeImage(await saveWallpaper(page));

  expect(image.getPixelColor(0, 0)).toBe('#BFBFBF');
});
