import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import { SPACING } from '@/constants/theme';
import { type ReminderActions, useReminderActions } from '@/hooks/useReminderActions';
import type { ReminderStatus } from '@/types/reminders';

interface StatusContent extends NoticeProps {
  actionLabel: string;
  actionName: keyof ReminderActions;
}

const STATUS_CONTENT: Partial<Record<ReminderStatus, StatusContent>> = {
  undetermined: {
    icon: 'bell-badge-outline',
    title: reminderStrings.undeterminedTitle,
    message: reminderStrings.undeterminedMessage,
    actionLabel: reminderStrings.allow,
    actionName: 'requestPermission',
  },
  denied: {
    icon: 'bell-off-outline',
    tone: 'danger',
    title: reminderStrings.deniedTitle,
    message: reminderStrings.deniedMessage,
    actionLabel: commonStrings.openSettings,
    actionName: 'openNotificationSettings',
  },
  inexact: {
    icon: 'clock-alert-outline',
    tone: 'streak',
    title: reminderStrings.inexactTitle,
    message: reminderStrings.inexactMessage,
    actionLabel: commonStrings.openSettings,
    actionName: 'openExactAlarmSettings',
  },
  failed: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: reminderStrings.failedTitle,
    message: reminderStrings.failedMessage,
    actionLabel: commonStrings.retry,
    actionName: 'retryReconcile',
  },
};

/** Says what keeps reminders from arriving on time, with the action that fixes it. */
export function ReminderStatusNotice({ status }: { status: ReminderStatus }): ReactNode {
  const actions = useReminderActions();
  const content = STATUS_CONTENT[status];
  if (!content) return null;
  const { actionLabel, actionName, ...notice } = content;
  return (
    <Card style={styles.card}>
      <Notice {...notice} style={styles.notice} />
      <Button label={actionLabel} variant="tinted" onPress={actions[actionName]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md, padding: SPACING.md },
  notice: { alignItems: 'flex-start', padding: 0 },
});
