import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { categoryStrings } from '@/constants/strings/categories';
import { commonStrings } from '@/constants/strings/common';
import { useCategoryActions } from '@/hooks/useCategoryActions';
import type { CategorySummary } from '@/services/categories';

interface Props {
  category: CategorySummary;
  onClose: () => void;
}

export function DeleteCategorySheet({ category: { id, name, taskCount }, onClose }: Props): ReactNode {
  const { deleteCategory } = useCategoryActions();

  function confirmDeletion(taskAction: 'keep' | 'delete'): void {
    onClose();
    if (id) void deleteCategory(id, taskAction);
  }

  return (
    <Sheet
      title={categoryStrings.formatDeleteTitle(name)}
      message={taskCount > 0 ? categoryStrings.formatDeleteMessage(taskCount) : categoryStrings.deleteEmptyMessage}
      onClose={onClose}
    >
      {taskCount > 0 ? (
        <>
          <Button label={categoryStrings.formatKeepTodos(taskCount)} onPress={() => confirmDeletion('keep')} />
          <Button
            label={categoryStrings.formatDeleteTodos(taskCount)}
            variant="danger"
            onPress={() => confirmDeletion('delete')}
          />
        </>
      ) : (
        <Button label={commonStrings.delete} variant="danger" onPress={() => confirmDeletion('keep')} />
      )}
      <Button label={commonStrings.cancel} variant="surface" onPress={onClose} />
    </Sheet>
  );
}
