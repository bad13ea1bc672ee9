import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { PALETTE } from '@/constants/palette';
import { widgetStrings } from '@/constants/strings/widget';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const { artwork } = widgetStrings;

const ROWS = [
  { title: artwork.work, colorHex: PALETTE.Blue },
  { title: artwork.subtask, colorHex: PALETTE.Blue, isSubtask: true },
  { title: artwork.health, colorHex: PALETTE.Green },
  { title: artwork.home, colorHex: PALETTE.Orange },
];

function DuskGradient(): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="dusk" x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor="#2F4486" />
            <Stop offset="0.55" stopColor="#8A68A8" />
            <Stop offset="1" stopColor="#EE9F7B" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dusk)" />
      </Svg>
    </View>
  );
}

/** A decorative picture of the widget on a wallpaper. Its text does not scale. */
export function WidgetArtwork(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.wallpaper}>
      <DuskGradient />
      <View style={[styles.widget, { backgroundColor: colors.surface }]}>
        <View style={styles.row}>
          <Text variant="label" allowFontScaling={false} style={styles.title}>
            {artwork.title}
          </Text>
          <Text variant="caption" color="secondaryText" allowFontScaling={false}>
            {artwork.openCount}
          </Text>
        </View>
        {ROWS.map(({ title, colorHex, isSubtask }) => (
          <View key={title} style={[styles.row, isSubtask && styles.indented]}>
            <View style={[styles.checkbox, { borderColor: colorHex }]} />
            <Text variant="caption" allowFontScaling={false} style={styles.title}>
              {title}
            </Text>
            {!isSubtask && <ColorDot colorHex={colorHex} size={7} />}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    marginTop: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  widget: { width: '100%', maxWidth: 338, gap: 7, padding: 14, borderRadius: 20, boxShadow: FLOATING_SHADOW },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indented: { paddingLeft: SPACING.xxl },
  checkbox: { width: 17, height: 17, borderWidth: 1.5, borderRadius: 6 },
  title: { flex: 1 },
});
