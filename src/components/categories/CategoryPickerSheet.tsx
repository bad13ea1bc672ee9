import { type ReactNode, useState } from 'react';

import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SheetRow } from '@/components/ui/SheetRow';
import { categoryStrings } from '@/constants/strings/categories';
import { editorStrings } from '@/constants/strings/editor';
import type { CategoryLabel } from '@/types/todos';

import { CategoryFormSheet } from './CategoryFormSheet';

interface Props {
  categories: CategoryLabel[];
  value: string | null;
  onChange: (categoryId: string | null) => void;
  onClose: () => void;
}

const LEADING_SIZE = 16;

/** Picks a category, or creates one and picks it. */
export function CategoryPickerSheet({ categories, value, onChange, onClose }: Props): ReactNode {
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) return <CategoryFormSheet categories={categories} onSaved={onChange} onClose={onClose} />;

  const options = categories.map(({ id, name, colorHex }) => ({
    value: id,
    label: name,
    leading: <ColorDot colorHex={colorHex} size={LEADING_SIZE} />,
  }));
  return (
    <OptionSheet title={editorStrings.category} options={options} value={value} onChange={onChange} onClose={onClose}>
      <SheetRow
        label={categoryStrings.create}
        color="primary"
        leading={<Icon name="plus-thick" size={LEADING_SIZE} color="primary" />}
        onPress={() => setIsCreating(true)}
      />
    </OptionSheet>
  );
}
