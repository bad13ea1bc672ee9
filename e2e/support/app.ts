import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { DataRecord } from '@/types/records';
import type {} from '@dev/previewApi';
import { NOW } from '@dev/testing/builders';

export { expect };

interface OpenOptions {
  path?: string;
  /** Local date and time of the app's clock. */
  now?: string;
  records?: DataRecord[];
  /** Launch parameters of the preview, such as `data`. */
  parameters?: Record<string, string>;
}

/** Opens the preview with weeks from Monday, a 24-hour clock and no relay, unless `parameters` says otherwise. */
export async function openApp(page: Page, { path = '/', now = NOW, records, parameters }: OpenOptions = {}) {
  const query = new URLSearchParams({ now, weekStart: '1', clock: '24', relay: 'none', panel: 'off', ...parameters });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.waitForFunction(() => globalThis.dayhuePreview !== undefined);
  if (records) await storeRecords(page, records);
}

export async function storeRecords(page: Page, records: DataRecord[]) {
  await page.evaluate((json) => globalThis.dayhuePreview.storeRecords(JSON.parse(json)), JSON.stringify(records));
}

export async function setClock(page: Page, localDateTime: string) {
  await page.evaluate((value) => globalThis.dayhuePreview.setClock(value), localDateTime);
}

export async function setWritesFailing(page: Page, areWritesFailing: boolean) {
  await page.evaluate((value) => globalThis.dayhuePreview.setDatabaseFault(value ? 'write' : null), areWritesFailing);
}

/** A string matches the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getCheckbox(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getOption(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('radio', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Returns the row of the to-do `title` on the focused screen. */
export function getTodoRow(page: Page, title: string) {
  return page.getByTestId('todo-row').filter({ has: getCheckbox(page, title) });
}

export async function openTab(page: Page, name: 'Today' | 'Calendar' | 'Stats' | 'Settings') {
  await page.getByRole('tab', { name }).tap();
}

export async function openDetail(page: Page, title: string) {
  await getTodoRow(page, title).getByRole('button').tap();
}

export async function openNewEditor(page: Page) {
  await getButton(page, 'Add a to-do').last().tap();
}

export async function saveEditor(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Save').tap();
  await expect(getField(page, 'Title')).toHaveCount(0);
}

export async function addTodo(page: Page, title: string) {
  await openNewEditor(page);
  await getField(page, 'Title').fill(title);
  await saveEditor(page);
}

/** Fails a test whose page throws, or contacts any host but the preview's own and the relay that it was given. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const listViolations = watchPage(page);
    await runTest(page);
    expect(listViolations()).toEqual([]);
  },
});

/** Returns a function that lists the uncaught errors of `page` and its requests to unexpected hosts. */
export function watchPage(page: Page) {
  const errors: string[] = [];
  const urls: URL[] = [];
  const allowedHosts = new Set(['']);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  page.on('request', (request) => {
    const url = new URL(request.url());
    const relayUrl = url.searchParams.get('relay');
    if (urls.length === 0) allowedHosts.add(url.host);
    if (relayUrl && URL.canParse(relayUrl)) allowedHosts.add(new URL(relayUrl).host);
    urls.push(url);
  });
  return () => [...errors, ...urls.filter((url) => !allowedHosts.has(url.host)).map(String)];
}
