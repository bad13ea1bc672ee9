import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { ReminderNotification } from '@/types/reminders';

import { PanelButton, PanelSection } from './PanelSection';
import { previewBackgroundTasks } from '../standIns/backgroundTasks';
import type { NotificationCenterState } from '../standIns/notificationCenter';
import { previewNotifications } from '../standIns/notifications';

const COLLAPSED_ROW_COUNT = 5;

/** Changes the system settings, then returns to the app: `AppState` reports the DOM event as a foreground. */
function changeSystemSettings(settings: Partial<NotificationCenterState>): void {
  previewNotifications.store.setState({ ...settings, openedSettings: null });
  document.dispatchEvent(new Event('visibilitychange'));
}

function launchFromNotification(notification: ReminderNotification): void {
  previewNotifications.store.setState({ launchEvent: { type: 'press', notification } });
  window.location.assign('/');
}

function NotificationCard({
  notification,
  state,
}: {
  notification: ReminderNotification;
  state: 'scheduled' | 'delivered';
}): ReactNode {
  const { sendResponse } = previewNotifications;
  return (
    <View testID={`${state}-reminder`} style={styles.notification}>
      <Card>
        <Text variant="label">{notification.title}</Text>
        <Text variant="caption">{notification.body}</Text>
        <Text variant="caption" color="secondaryText">
          {dayjs(notification.alertAt).format('ddd, MMM D HH:mm')}, {state}
        </Text>
        <View style={styles.actions}>
          <ChipButton label="Tap" variant="control" onPress={() => void sendResponse('press', notification)} />
          <ChipButton label="Cold start" variant="control" onPress={() => launchFromNotification(notification)} />
          <ChipButton label="Done" variant="control" onPress={() => void sendResponse('done', notification)} />
        </View>
      </Card>
    </View>
  );
}

export function RemindersSection(): ReactNode {
  const { permission, canScheduleExactAlarms, openedSettings, scheduled, delivered } = useStore(
    previewNotifications.store,
  );
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const isDenied = permission === 'denied';
  const summary = `Permission ${permission}, ${scheduled.length} scheduled`;
  return (
    <PanelSection title="Reminders" note={openedSettings ? `Opened settings: ${openedSettings}` : summary}>
      <PanelButton
        label="Deny notifications"
        isSelected={isDenied}
        onPress={() => changeSystemSettings({ permission: isDenied ? 'granted' : 'denied' })}
      />
      <PanelButton
        label="Deny exact alarms"
        isSelected={!canScheduleExactAlarms}
        onPress={() => changeSystemSettings({ canScheduleExactAlarms: !canScheduleExactAlarms })}
      />
      <PanelButton label="Run background task" onPress={() => void previewBackgroundTasks.runPeriodicTask()} />
      {delivered.map((notification) => (
        <NotificationCard key={notification.id} notification={notification} state="delivered" />
      ))}
      {scheduled.slice(0, rowLimit).map((notification) => (
        <NotificationCard key={notification.id} notification={notification} state="scheduled" />
      ))}
      {scheduled.length > rowLimit && <PanelButton label="Show all reminders" onPress={() => setRowLimit(Infinity)} />}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  notification: { width: '100%', marginVertical: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
