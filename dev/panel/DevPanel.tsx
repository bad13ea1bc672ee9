import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { DARK_COLORS, FLOATING_SHADOW, LIGHT_COLORS } from '@/constants/theme';
import { ColorsContext } from '@/hooks/useColors';

import { ClockSection } from './ClockSection';
import { DataSection } from './DataSection';
import { PhotosSection } from './PhotosSection';
import { RemindersSection } from './RemindersSection';
import { SyncSection } from './SyncSection';
import { WidgetSection } from './WidgetSection';

/** Controls the stand-ins. A tab at the edge of the preview opens it. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  if (!isOpen) {
    return (
      <Pressable role="button" aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="wrench" size={11} colorHex="#FFFFFF" />
      </Pressable>
    );
  }
  return (
    <ColorsContext value={colors}>
      <ScrollView testID="dev-panel" style={[styles.panel, { backgroundColor: colors.background }]}>
        <View style={styles.header}>
          <Text variant="heading">Dev panel</Text>
          <IconButton label="Close dev panel" icon="close" onPress={() => setIsOpen(false)} />
        </View>
        <DataSection />
        <ClockSection />
        <SyncSection />
        <WidgetSection />
        <PhotosSection />
        <RemindersSection />
      </ScrollView>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#6B7A90',
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 390,
    maxWidth: '100%',
    padding: 16,
    boxShadow: FLOATING_SHADOW,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
