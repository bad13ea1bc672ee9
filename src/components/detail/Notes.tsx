import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { detailStrings } from '@/constants/strings/detail';
import { SPACING } from '@/constants/theme';
import { splitLinks } from '@/domain/links';
import { showSnackbar } from '@/store/snackbar';

function openLink(url: string): void {
  openURL(url).catch(() => showSnackbar({ text: detailStrings.linkFailed }));
}

export function Notes({ notes }: { notes: string }): ReactNode {
  return (
    <Text selectable color="secondaryText" style={styles.notes}>
      {splitLinks(notes).map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" color="primary" onPress={() => openLink(url)} style={styles.link}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: SPACING.xs },
  link: { textDecorationLine: 'underline' },
});
