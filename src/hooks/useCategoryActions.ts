import { categoryStrings } from '@/constants/strings/categories';
import type { CategoryForm } from '@/domain/validation';
import { deleteCategory, reorderCategories, saveCategory } from '@/services/categories';

import { useWrite } from './useWrite';

/** Each action resolves to whether it was saved. */
interface CategoryActions {
  saveCategory(id: string, form: CategoryForm): Promise<boolean>;
  reorderCategories(orderedIds: string[]): Promise<boolean>;
  deleteCategory(id: string, taskAction: 'keep' | 'delete'): Promise<boolean>;
}

export function useCategoryActions(): CategoryActions {
  const runWrite = useWrite();
  return {
    saveCategory: (id, form) => runWrite((context) => saveCategory(context, id, form)),
    reorderCategories: (orderedIds) => runWrite((context) => reorderCategories(context, orderedIds)),
    deleteCategory: (id, taskAction) =>
      runWrite((context) => deleteCategory(context, id, taskAction), categoryStrings.deleted),
  };
}
