import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import type { DayContent } from './dayContent';
import type { WidgetFamily } from './families';
import { ReplicaHeader } from './ReplicaHeader';
import { ReplicaList } from './ReplicaList';
import { ReplicaMessage } from './ReplicaMessage';

interface Props {
  content: DayContent | null;
  family: WidgetFamily;
}

function ReplicaState({ content, family }: Props): ReactNode {
  if (!content) return <ReplicaMessage icon="refresh" title="Open Dayhue" caption="to see today’s to-dos" />;
  const { totalCount, openCount, overdueCount } = content;
  if (totalCount === 0) {
    return (
      <ReplicaMessage
        icon="white-balance-sunny"
        title="Nothing due today"
        caption="Add a to-do"
        captionPath="/editor"
        overdueCount={overdueCount}
      />
    );
  }
  if (openCount === 0) {
    const caption = `${totalCount} of ${totalCount} today`;
    return (
      <ReplicaMessage icon="check-all" tone="success" title="All done" caption={caption} overdueCount={overdueCount} />
    );
  }
  return (
    <>
      <ReplicaHeader content={content} family={family} />
      <ReplicaList key={JSON.stringify(content.rows)} content={content} family={family} />
    </>
  );
}

/** Imitates the layout of the iOS widget. */
export function WidgetReplica({ name, content, family }: Props & { name: string }): ReactNode {
  const frame = { width: family.width, height: family.height, backgroundColor: useColors().surface };
  return (
    <View testID={`widget-${name}`} style={[styles.widget, frame]}>
      <ReplicaState content={content} family={family} />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { maxWidth: '100%', paddingVertical: 12, borderRadius: 22 },
});
