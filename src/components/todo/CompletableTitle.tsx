import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/theme';

interface Props {
  title: string;
  isDone: boolean;
  /** Renders the title of a screen instead of a row. */
  isHeading?: boolean;
}

/** A title that is struck through when done. */
export function CompletableTitle({ title, isDone, isHeading }: Props): ReactNode {
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      variant={isHeading ? 'title' : 'body'}
      color={isDone ? 'secondaryText' : 'text'}
      maxFontSizeMultiplier={isHeading ? 1.4 : MAX_FONT_SCALE}
      style={isDone && styles.done}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});
