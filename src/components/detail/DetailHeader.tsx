import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { commonStrings } from '@/constants/strings/common';
import { detailStrings } from '@/constants/strings/detail';
import { useGoBack } from '@/hooks/useGoBack';
import { useTodoActions } from '@/hooks/useTodoActions';

export function DetailHeader({ taskId, hasHistory }: { taskId: string; hasHistory: boolean }): ReactNode {
  const goBack = useGoBack();
  const { deleteTodo } = useTodoActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    goBack();
    void deleteTodo(taskId);
  }

  return (
    <StackHeader>
      <IconButton label={detailStrings.deleteTodo} icon="trash-can-outline" onPress={() => setIsConfirming(true)} />
      <Button
        label={commonStrings.edit}
        variant="surface"
        shape="pill"
        onPress={() => router.navigate({ pathname: '/editor', params: { taskId } })}
      />
      {isConfirming && (
        <ConfirmSheet
          title={detailStrings.deleteTitle}
          message={hasHistory ? detailStrings.deleteRepeatingMessage : detailStrings.deleteMessage}
          confirmLabel={commonStrings.delete}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StackHeader>
  );
}
