import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipButton } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function PanelSection({
  children,
  ...header
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionHeader {...header} />
      <View style={styles.controls}>{children}</View>
    </>
  );
}

/** A command, or with `isSelected` an option. */
export function PanelButton(props: { label: string; isSelected?: boolean; onPress: () => void }): ReactNode {
  return <ChipButton {...props} variant={props.isSelected ? 'inverted' : 'surface'} />;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
