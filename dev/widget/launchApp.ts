/** Opens the route `path` from a cold start, as a `dayhue://` link does when the app is terminated. */
export function launchApp(path: string): void {
  window.location.assign(path);
}
