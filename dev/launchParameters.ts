const PARAMETER_NAMES = [
  'account',
  'clock',
  'cloud',
  'data',
  'fault',
  'fontScale',
  'now',
  'panel',
  'relay',
  'weekStart',
] as const;

const launchUrl = new URL(window.location.href);
const parameters = new URLSearchParams(launchUrl.search);

// The router reads the URL when it is imported. Removing the parameters before that keeps a reload from applying them again.
for (const name of PARAMETER_NAMES) launchUrl.searchParams.delete(name);
window.history.replaceState(window.history.state, '', launchUrl);

/** Returns a query parameter of the preview's first URL. */
export function getLaunchParameter(name: (typeof PARAMETER_NAMES)[number]): string | null {
  return parameters.get(name);
}
