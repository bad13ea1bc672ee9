import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { WidgetArtwork } from '@/components/widget/WidgetArtwork';
import { WidgetSteps, WidgetTips } from '@/components/widget/WidgetInstructions';
import { settingsStrings } from '@/constants/strings/settings';
import { widgetStrings } from '@/constants/strings/widget';
import { SPACING } from '@/constants/theme';

export default function AddWidgetScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={settingsStrings.widget} />
      <ScreenScrollView>
        <WidgetArtwork />
        <Text variant="heading" style={styles.headline}>
          {widgetStrings.headline}
        </Text>
        <Text variant="detail" color="secondaryText" style={styles.introduction}>
          {widgetStrings.introduction}
        </Text>
        <WidgetSteps />
        <WidgetTips />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: SPACING.lg, textAlign: 'center' },
  introduction: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xxxl, textAlign: 'center' },
});
