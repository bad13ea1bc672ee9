import type { ReactNode } from 'react';

import { ChipButton } from '@/components/ui/Chip';

export function PresetChip(props: { label: string; isSelected: boolean; onPress: () => void }): ReactNode {
  return <ChipButton {...props} variant={props.isSelected ? 'tinted' : 'control'} />;
}
