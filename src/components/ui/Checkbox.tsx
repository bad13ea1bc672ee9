import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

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

export function Checkbox({ label, colorHex, isChecked, onToggle, isDisabled, isDashed }: Props): ReactNode {
  const colors = useColors();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const borderColor = needsOutline(colorHex, colors.surface) ? colors.secondaryText : colorHex;

  function handlePress(): void {
    scale.set(withSequence(withTiming(0.78, { duration: 60 }), withSpring(1, { duration: 260, dampingRatio: 0.5 })));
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
      <Animated.View
        style={[
          styles.box,
          { borderColor, backgroundColor: isChecked ? colorHex : 'transparent' },
          isDashed && !isChecked && styles.dashed,
          scaleStyle,
        ]}
      >
        {isChecked && <Icon name="check-bold" size={16} colorHex={getMarkColor(colorHex)} />}
      </Animated.View>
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
