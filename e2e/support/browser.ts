import which from 'which';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
};

/** Returns CHROMIUM_PATH, or the browser on PATH. `undefined` selects the browser that Playwright installed. */
export function findChromium(): string | undefined {
  const paths = ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? paths.find((path) => path !== null);
}
