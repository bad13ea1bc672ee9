import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { getMarkColor, needsOutline } from '@/domain/colors';
import { useColors } from '@/hooks/useColors';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  colorHex: string;
  isChecked: boolean;
  onToggle: () => void;
  isDisabled?: boolean;
  /** Marks a skipped occurrence. */
  isDashed?: boolean;
}

const SPRING_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 0.78 }] },
    '55%': { transform: [{ scale: 1.1 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: 280,
};

export function Checkbox({ label, colorHex, isChecked, onToggle, isDisabled, isDashed }: Props): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [animationCount, setAnimationCount] = useState(0);
  const borderColor = needsOutline(colorHex, colors.surface) ? colors.secondaryText : colorHex;
  const boxStyle = [styles.box, { borderColor }, isChecked ? { backgroundColor: colorHex } : isDashed && styles.dashed];
  const mark = isChecked && <Icon name="check-bold" size={16} colorHex={getMarkColor(colorHex)} />;

  function handlePress(): void {
    if (!isMotionReduced) setAnimationCount(animationCount + 1);
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      {/* Only a box that was tapped mounts an animated view. A new key plays the animation again. */}
      {animationCount > 0 ? (
        <Animated.View key={animationCount} style={[boxStyle, SPRING_ANIMATION]}>
          {mark}
        </Animated.View>
      ) : (
        <View style={boxStyle}>{mark}</View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 50, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: RADIUS.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dashed: { borderStyle: 'dashed' },
});
