import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { backupStrings } from '@/constants/strings/backup';
import { shellStrings } from '@/constants/strings/shell';
import { SPACING } from '@/constants/theme';
import type { RestoreSummary } from '@/types/backup';

import { EffectList } from './EffectList';

export function RestoredState({ summary }: { summary: RestoreSummary }): ReactNode {
  return (
    <>
      <View style={styles.content}>
        <View>
          <EmptyState icon="check" tone="success" title={backupStrings.doneTitle} message={backupStrings.doneMessage} />
        </View>
        <EffectList summary={summary} stage="applied" />
      </View>
      <Button label={shellStrings.goToToday} onPress={() => router.dismissTo('/')} style={styles.action} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  action: { marginTop: SPACING.xl },
});
