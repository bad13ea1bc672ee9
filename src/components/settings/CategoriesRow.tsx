import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ColorDot } from '@/components/ui/ColorDot';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { categoryStrings } from '@/constants/strings/categories';
import { useCategoryLabels } from '@/hooks/queries';

const MAX_DOT_COUNT = 6;

export function CategoriesRow(): ReactNode {
  const categories = useCategoryLabels()?.filter((category) => category.id !== null);
  return (
    <NavigationRow
      icon="label-outline"
      label={categoryStrings.title}
      accessory={categories?.slice(0, MAX_DOT_COUNT).map(({ id, colorHex }) => (
        <ColorDot key={id} colorHex={colorHex} />
      ))}
      onPress={() => router.navigate('/categories')}
    />
  );
}
