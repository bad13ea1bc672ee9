import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '@/domain/dates';

import { PanelSection } from './PanelSection';
import { previewClock } from '../standIns/clock';
import { useWidgetFiles } from '../standIns/widgetContainer';
import type { WidgetFiles } from '../testing/memoryWidgetContainer';
import { buildDayContent } from '../widget/dayContent';
import { WIDGET_FAMILIES } from '../widget/families';
import { WidgetReplica } from '../widget/WidgetReplica';

const CLOCK_POLL_INTERVAL_MS = 200;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function countIntents(files: WidgetFiles): number {
  return Object.keys(files.intentTexts).length;
}

/** Closing the panel after a tap stands for returning to the app: in a browser, `AppState` follows this event. */
function foregroundAppAfterTaps(): void {
  if (countIntents(useWidgetFiles.getState()) > 0) document.dispatchEvent(new Event('visibilitychange'));
}

/** Like the native widgets, the replicas read only the container and the clock, never the app's state. */
export function WidgetSection(): ReactNode {
  const files = useWidgetFiles();
  const date = useSyncExternalStore(subscribeToClock, () => toLocalDate(previewClock.getNow()));
  const content = buildDayContent(files, date);
  useEffect(() => foregroundAppAfterTaps, []);
  return (
    <PanelSection title="Widget" note={`Taps waiting for the app: ${countIntents(files)}`}>
      <View testID="widget-replicas" style={styles.homeScreen}>
        {Object.entries(WIDGET_FAMILIES).map(([name, family]) => (
          <WidgetReplica key={name} name={name} content={content} family={family} />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  homeScreen: { flex: 1, gap: 10, padding: 10, borderRadius: 32, backgroundColor: '#5B5A9B' },
});
