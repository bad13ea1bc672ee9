import { type Href, router } from 'expo-router';

import { useUnsavedEdit } from '@/store/unsavedEdit';

/**
 * Opens the target of a widget or reminder above the tabs. An Editor with unsaved changes asks about them instead.
 * The router's own link handling would skip that question, and on iOS would present the target inside the modal.
 */
export function followExternalLink(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  if (!useUnsavedEdit.getState().hasUnsavedEdit) router.navigate(href);
}
