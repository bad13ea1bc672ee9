import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile, type Tone } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

import { launchApp } from './launchApp';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption: string;
  /** The route that the caption opens. */
  captionPath?: string;
  overdueCount?: number;
}

/** The layout of every state that has no rows. */
export function ReplicaMessage({ icon, tone, title, caption, captionPath, overdueCount = 0 }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} size={44} />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {captionPath ? (
        <Pressable role="link" onPress={() => launchApp(captionPath)} style={styles.link}>
          <Text variant="badge" color="primary" style={styles.caption}>
            {caption}
          </Text>
        </Pressable>
      ) : (
        <Text color="secondaryText" style={styles.caption}>
          {caption}
        </Text>
      )}
      {overdueCount > 0 && (
        <Text color="danger" style={styles.caption}>
          {overdueCount} overdue
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  title: { marginTop: 4, textAlign: 'center' },
  link: { padding: 4 },
  caption: { fontSize: 12, lineHeight: 16 },
});
