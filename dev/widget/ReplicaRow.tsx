import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { needsOutline } from '@/domain/colors';
import { formatTime } from '@/domain/dateFormat';
import { useColors } from '@/hooks/useColors';
import type { IsoDate } from '@/types/dates';

import { checkOffRow } from './checkOff';
import type { WidgetRow } from './dayContent';
import { HORIZONTAL_MARGIN, type WidgetFamily } from './families';
import { launchApp } from './launchApp';
import { useRegionalSettings } from '../standIns/regionalSettings';

const CHECKBOX_SIZE = 17;
const GAP = 7;

interface Props {
  row: WidgetRow;
  date: IsoDate;
  family: WidgetFamily;
  fontSize: number;
}

export function ReplicaRow({ row, date, family, fontSize }: Props): ReactNode {
  const { taskId, subtaskId, title, colorHex, dueTime } = row;
  const colors = useColors();
  const uses24HourClock = useRegionalSettings((settings) => settings.uses24HourClock);
  const padding = { paddingVertical: family.rowPadding };
  const outline = needsOutline(colorHex, colors.surface) && { boxShadow: `0 0 0 1px ${colors.secondaryText}` };
  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={false}
        aria-label={subtaskId ? `Check off sub-task ${title}` : `Check off ${title}`}
        onPress={() => void checkOffRow({ taskId, subtaskId, date })}
        style={[styles.checkboxTarget, padding, subtaskId !== undefined && styles.indented]}
      >
        <View style={[styles.checkbox, { borderColor: colorHex }, outline]} />
      </Pressable>
      <Pressable
        role="link"
        aria-label={title}
        onPress={() => launchApp(`/task/${taskId}?date=${date}`)}
        style={[styles.link, padding]}
      >
        <Text testID="widget-title" style={[styles.title, { fontSize, lineHeight: fontSize * 1.23 }]}>
          {title}
        </Text>
        {family.showsDetails && dueTime && (
          <Text color="secondaryText" style={styles.time}>
            {formatTime(dueTime, uses24HourClock)}
          </Text>
        )}
      </Pressable>
      {!subtaskId && (
        <View style={[styles.dot, { marginTop: family.rowPadding }]}>
          <ColorDot colorHex={colorHex} size={7} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: HORIZONTAL_MARGIN },
  checkboxTarget: { paddingLeft: HORIZONTAL_MARGIN, paddingRight: GAP },
  indented: { paddingLeft: HORIZONTAL_MARGIN + CHECKBOX_SIZE + GAP },
  checkbox: { width: CHECKBOX_SIZE, height: CHECKBOX_SIZE, borderWidth: 1.5, borderRadius: 6 },
  link: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline', gap: GAP },
  title: { flex: 1 },
  time: { fontSize: 11, lineHeight: 13 },
  dot: { height: CHECKBOX_SIZE, justifyContent: 'center', marginLeft: GAP },
});
