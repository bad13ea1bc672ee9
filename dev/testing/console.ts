/** Hides the warning that the app logs for a failure that the test injects. */
export function ignoreNextWarning(): void {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
}
