const parameters = new URLSearchParams(window.location.search);

/** Returns a query parameter of the preview's first URL, and removes it so that a reload does not apply it again. */
export function takeLaunchParameter(name: string): string | null {
  const url = new URL(window.location.href);
  url.searchParams.delete(name);
  window.history.replaceState(window.history.state, '', url);
  return parameters.get(name);
}
