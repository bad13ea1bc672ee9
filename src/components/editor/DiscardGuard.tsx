import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { editorStrings } from '@/constants/strings/editor';
import { useUnsavedEdit } from '@/store/unsavedEdit';

/** Asks before Close, the back button or a swipe leaves the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    useUnsavedEdit.setState({ hasUnsavedEdit: isEnabled });
    return () => useUnsavedEdit.setState({ hasUnsavedEdit: false });
  }, [isEnabled]);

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
