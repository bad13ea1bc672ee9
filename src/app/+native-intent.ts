import type { Href } from 'expo-router';

import { followExternalLink } from '@/navigation/externalLinks';

/** The links of the widgets: Today, a new to-do and Detail. */
const WIDGET_LINK = /^dayhue:\/{2,3}(|editor|task\/.+)$/;

/** The router calls this for each link that opens the app. `null` means that the link has been handled. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const match = WIDGET_LINK.exec(path);
  if (initial || !match) return path;
  followExternalLink(`/${match[1]}` as Href);
  return null;
}
