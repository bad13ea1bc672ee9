import { type ReactNode, useState } from 'react';

import { CategoryFormSheet } from '@/components/categories/CategoryFormSheet';
import { CategoryList } from '@/components/categories/CategoryList';
import { DeleteCategorySheet } from '@/components/categories/DeleteCategorySheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { categoryStrings } from '@/constants/strings/categories';
import { useCategorySummaries } from '@/hooks/queries';
import type { CategorySummary } from '@/services/categories';

type OpenSheet = { type: 'create' } | { type: 'edit' | 'delete'; category: CategorySummary };

export default function CategoriesScreen(): ReactNode {
  const categories = useCategorySummaries();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const createCategory = (): void => setSheet({ type: 'create' });
  return (
    <Screen>
      <StackHeader title={categoryStrings.title}>
        <IconButton label={categoryStrings.create} icon="plus" onPress={createCategory} />
      </StackHeader>
      {categories && (
        <>
          <CategoryList
            categories={categories}
            onCreate={createCategory}
            onEdit={(category) => setSheet({ type: 'edit', category })}
          />
          {sheet?.type === 'create' && <CategoryFormSheet categories={categories} onClose={closeSheet} />}
          {sheet?.type === 'edit' && (
            <CategoryFormSheet
              categories={categories}
              category={sheet.category}
              onDelete={() => setSheet({ ...sheet, type: 'delete' })}
              onClose={closeSheet}
            />
          )}
          {sheet?.type === 'delete' && <DeleteCategorySheet category={sheet.category} onClose={closeSheet} />}
        </>
      )}
    </Screen>
  );
}
