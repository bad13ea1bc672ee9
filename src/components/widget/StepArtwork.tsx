import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '@/constants/palette';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const SIZE = 72;
const CATEGORY_COLORS = [PALETTE.Orange, PALETTE.Green, PALETTE.Blue];

/** A grid of app icons with a touch on an empty cell. */
function HoldShapes(): ReactNode {
  const colors = useColors();
  return (
    <>
      {range(4).map((index) => (
        <Rect
          key={index}
          x={11 + (index % 3) * 19}
          y={11 + Math.floor(index / 3) * 19}
          width={12}
          height={12}
          rx={4}
          fill={colors.chartNeutral}
        />
      ))}
      <Circle cx={47} cy={48} r={16} fill={colors.primary} opacity={0.16} />
      <Circle cx={47} cy={48} r={11} fill={colors.primary} opacity={0.24} />
      <Circle cx={47} cy={48} r={6} fill={colors.primary} />
    </>
  );
}

/** A search field above the app's icon. */
function FindShapes(): ReactNode {
  const colors = useColors();
  return (
    <G strokeLinecap="round">
      <Rect x={8} y={10} width={56} height={18} rx={9} fill={colors.surface} />
      <Circle cx={18} cy={18} r={3.5} fill="none" stroke={colors.primary} strokeWidth={1.8} />
      <Path d="M21 21l2.5 2.5" stroke={colors.primary} strokeWidth={1.8} />
      <Path d="M31 19h20M43 45h17M43 53h10" stroke={colors.chartNeutral} strokeWidth={4} />
      <Rect x={9} y={36} width={26} height={26} rx={8} fill={colors.surface} />
      {CATEGORY_COLORS.map((color, index) => (
        <Rect key={color} x={14} y={41.5 + index * 5.5} width={16} height={4} rx={2} fill={color} />
      ))}
    </G>
  );
}

/** The widget with a resize handle. */
function AddShapes(): ReactNode {
  const colors = useColors();
  return (
    <G strokeLinecap="round">
      <Rect x={9} y={11} width={52} height={48} rx={11} fill={colors.surface} />
      {CATEGORY_COLORS.map((color, index) => (
        <Rect
          key={color}
          x={16}
          y={19 + index * 12}
          width={8}
          height={8}
          rx={3}
          fill="none"
          stroke={color}
          strokeWidth={1.6}
        />
      ))}
      <Path d="M31 23h21M31 35h13M31 47h17" stroke={colors.chartNeutral} strokeWidth={4} />
      <Path d="M63 48a13 13 0 0 1-13 13" fill="none" stroke={colors.primary} strokeWidth={3.5} />
    </G>
  );
}

const STEP_SHAPES = { hold: HoldShapes, find: FindShapes, add: AddShapes };

export type WidgetStep = keyof typeof STEP_SHAPES;

export function StepArtwork({ step }: { step: WidgetStep }): ReactNode {
  const colors = useColors();
  const Shapes = STEP_SHAPES[step];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={RADIUS.card} fill={colors.controlBackground} />
      <Shapes />
    </Svg>
  );
}
