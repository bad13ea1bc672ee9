import type { ReactNode } from 'react';

import { ChipButton } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { commonStrings } from '@/constants/strings/common';
import type { CategoryFilter, CategoryLabel } from '@/types/todos';

interface Props {
  categories: CategoryLabel[];
  filter: CategoryFilter | undefined;
  onChange: (filter: CategoryFilter | undefined) => void;
}

/** Filters a list by category. It renders nothing while Uncategorized is the only category. */
export function CategoryChips({ categories, filter, onChange }: Props): ReactNode {
  if (categories.length <= 1 && !filter) return null;
  return (
    <ChipRow>
      <ChipButton
        label={commonStrings.all}
        variant={filter ? 'surface' : 'inverted'}
        isSelected={!filter}
        onPress={() => onChange(undefined)}
      />
      {categories.map(({ id, name, colorHex }) => {
        const isSelected = filter?.categoryId === id;
        return (
          <ChipButton
            key={id}
            label={name}
            dotColorHex={colorHex}
            variant={isSelected ? 'inverted' : 'surface'}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? undefined : { categoryId: id })}
          />
        );
      })}
    </ChipRow>
  );
}
