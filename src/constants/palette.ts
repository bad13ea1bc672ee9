import type { CategoryLabel } from '@/types/todos';

/** Category colors. Each has a contrast of at least 3:1 on the surface color of both themes. */
export const PALETTE = {
  Red: '#E5484D',
  Orange: '#E8690B',
  Gold: '#B98900',
  Lime: '#7A9B0E',
  Green: '#1F9D55',
  Teal: '#0E9C9C',
  Sky: '#1A9AE0',
  Blue: '#3D6DF2',
  Violet: '#A259E6',
  Pink: '#E24A9E',
  Brown: '#A06B47',
  Slate: '#6B7A90',
} as const;

export const UNCATEGORIZED: CategoryLabel = { id: null, name: 'Uncategorized', colorHex: '#8E8E93' };
