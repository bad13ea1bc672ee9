import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { WALLPAPER_GRADIENTS } from '@/constants/wallpaper';
import type { WallpaperGradientName } from '@/types/preferences';
import type { Size } from '@/types/wallpaper';

const SKY_STOPS = [0, 0.34, 0.62, 0.84] as const;

/** From far to near, on a square of 1000 units. A phone shows the middle half of its width. */
const HILL_PATHS = [
  'M0 790C120 740 220 760 330 800S500 850 620 800 860 730 1000 780V1000H0Z',
  'M0 880C130 900 210 830 330 838S520 900 650 880 870 820 1000 860V1000H0Z',
  'M0 920C140 890 250 950 390 945S600 895 730 912 900 960 1000 930V1000H0Z',
];

/** A built-in background: a gradient sky with a low sun and hills, cropped to fill `size`. */
export function GradientArtwork({ name, size }: { name: WallpaperGradientName; size: Size }): ReactNode {
  const { sky, sun, hills } = WALLPAPER_GRADIENTS[name];
  const { width, height } = size;
  return (
    <LinearGradient colors={sky} locations={SKY_STOPS} style={{ width, height }}>
      <Svg width={width} height={height} viewBox="0 0 1000 1000" preserveAspectRatio="xMidYMax slice">
        <Circle cx={440} cy={805} r={104} fill={sun} fillOpacity={0.1} />
        <Circle cx={440} cy={805} r={78} fill={sun} fillOpacity={0.16} />
        <Circle cx={440} cy={805} r={54} fill={sun} />
        {HILL_PATHS.map((path, index) => (
          <Path key={path} d={path} fill={hills[index]} />
        ))}
      </Svg>
    </LinearGradient>
  );
}
