import type { WallpaperGradientName } from '@/types/preferences';

export const MAX_WALLPAPER_ROWS = 8;
export const MAX_DIM_PERCENT = 80;
export const DIM_STEP_PERCENT = 5;

/**
 * The image is the same in both themes. The panel is opaque, so contrast does not depend on the photo,
 * and dark enough for every palette color to reach 4.5:1 on it.
 */
export const WALLPAPER_COLORS = {
  panel: '#050508',
  panelBorder: '#26262E',
  text: '#FFFFFF',
  secondaryText: '#B4B8C2',
  dim: '#000000',
  clockGuide: 'rgba(255, 255, 255, 0.62)',
} as const;

interface GradientColors {
  /** From top to bottom. */
  sky: readonly [string, string, string, string];
  sun: string;
  /** From far to near. */
  hills: readonly [string, string, string];
}

export const DEFAULT_GRADIENT_NAME: WallpaperGradientName = 'dusk';

export const WALLPAPER_GRADIENTS: Record<WallpaperGradientName, GradientColors> = {
  dusk: { sky: ['#24407F', '#6E5CA6', '#D9829B', '#FFB072'], sun: '#FFE6B3', hills: ['#8A5C8E', '#464378', '#182744'] },
  ocean: {
    sky: ['#082B5C', '#0F5FA3', '#31A5CE', '#A9EBE6'],
    sun: '#F4FFFB',
    hills: ['#2C8FB5', '#166391', '#0A3358'],
  },
  forest: {
    sky: ['#0F3D3E', '#2A7562', '#7DB585', '#ECE8A9'],
    sun: '#FFFBE0',
    hills: ['#5A9A72', '#2D6B54', '#123A34'],
  },
  dawn: { sky: ['#A83A6B', '#E8667A', '#FF9F7E', '#FFDC9C'], sun: '#FFF8E3', hills: ['#EE8C68', '#C2575B', '#712C4C'] },
};
