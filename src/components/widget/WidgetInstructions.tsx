import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { widgetStrings } from '@/constants/strings/widget';
import { SPACING } from '@/constants/theme';

import { StepArtwork, type WidgetStep } from './StepArtwork';

const STEP_ORDER: WidgetStep[] = ['hold', 'find', 'add'];

export function WidgetSteps(): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const steps = isAndroid ? widgetStrings.steps.android : widgetStrings.steps.ios;
  return (
    <>
      <SectionHeader title={widgetStrings.stepsTitle} note={isAndroid ? undefined : widgetStrings.iosRequirement} />
      <CardList dividerInset={SPACING.md}>
        {STEP_ORDER.map((step, index) => (
          <View key={step} accessible style={styles.row}>
            <StepArtwork step={step} />
            <View style={styles.texts}>
              <Text variant="label">{widgetStrings.formatStepTitle(index + 1, steps[step].title)}</Text>
              <Text variant="detail" color="secondaryText">
                {steps[step].message}
              </Text>
            </View>
          </View>
        ))}
      </CardList>
    </>
  );
}

export function WidgetTips(): ReactNode {
  return (
    <>
      <SectionHeader title={widgetStrings.tipsTitle} />
      <CardList>
        {widgetStrings.tips.map(({ icon, message }) => (
          <View key={icon} style={styles.row}>
            <IconTile icon={icon} />
            <Text variant="detail" style={styles.texts}>
              {message}
            </Text>
          </View>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
