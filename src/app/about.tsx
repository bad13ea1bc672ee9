import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackedCardsArtwork } from '@/components/ui/StackedCardsArtwork';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { aboutStrings, settingsStrings } from '@/constants/strings/settings';
import { SPACING } from '@/constants/theme';

export default function AboutAndPrivacyScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title={settingsStrings.about} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <StackedCardsArtwork />
          <Text variant="title" style={styles.name}>
            {aboutStrings.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {aboutStrings.formatVersion(Constants.expoConfig?.version ?? '')}
          </Text>
        </View>
        <SectionHeader title={aboutStrings.privacy} />
        <CardList>
          {aboutStrings.statements.map(({ icon, title, message }) => (
            <View key={title} style={styles.statement}>
              <IconTile icon={icon} />
              <View style={styles.statementTexts}>
                <Text variant="label">{title}</Text>
                <Text variant="detail" color="secondaryText">
                  {message}
                </Text>
              </View>
            </View>
          ))}
        </CardList>
        <Text variant="caption" color="secondaryText" style={styles.credits}>
          {aboutStrings.credits}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.xl },
  name: { marginTop: SPACING.lg },
  statement: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  statementTexts: { flex: 1, gap: 2 },
  credits: { padding: SPACING.lg, textAlign: 'center' },
});
