import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { editorStrings } from '@/constants/strings/editor';

/** Asks before Close, the back button or a swipe leaves the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title={editorStrings.discardTitle}
        message={editorStrings.discardMessage}
        confirmLabel={editorStrings.discard}
        cancelLabel={editorStrings.keepEditing}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
