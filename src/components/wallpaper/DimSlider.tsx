import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { DIM_STEP_PERCENT, MAX_DIM_PERCENT } from '@/constants/wallpaper';
import { useColors } from '@/hooks/useColors';

/** Fits the widest value, so that the track keeps its length during a drag. */
const VALUE_WIDTH = 38;

export function DimSlider({ percent, onChange }: { percent: number; onChange: (percent: number) => void }): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const valueText = commonStrings.formatPercent(percent);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="control">
        {wallpaperStrings.dim}
      </Text>
      <Slider
        accessibilityLabel={wallpaperStrings.dim}
        accessibilityValue={{ text: valueText }}
        aria-valuenow={percent}
        value={percent}
        maximumValue={MAX_DIM_PERCENT}
        step={DIM_STEP_PERCENT}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.chartNeutral}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text
        aria-hidden
        variant="control"
        color="secondaryText"
        style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
      >
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { textAlign: 'right' },
});
