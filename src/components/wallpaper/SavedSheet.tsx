import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/constants/strings/common';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

/** Confirms the save and explains how to set the image as the lock screen. */
export function SavedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const colors = useColors();
  const steps = Platform.OS === 'android' ? wallpaperStrings.androidSteps : wallpaperStrings.iosSteps;
  return (
    <Sheet
      title={wallpaperStrings.savedTitle}
      message={wallpaperStrings.savedMessage}
      titleAction={<IconTile icon="check" tone="success" size={44} />}
      onClose={onClose}
    >
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.stepNumber, { backgroundColor: colors.primaryTint }]}>
            <Text variant="badge" color="primary" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {wallpaperStrings.savedNote}
      </Text>
      <Button label={commonStrings.done} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepNumber: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  stepText: { flex: 1 },
  note: { marginVertical: SPACING.xs },
});
