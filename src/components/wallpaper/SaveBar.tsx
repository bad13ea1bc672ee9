import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonStrings } from '@/constants/strings/common';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { SPACING } from '@/constants/theme';
import type { WallpaperMaker, WallpaperStatus } from '@/hooks/useWallpaperMaker';
import { openEditor } from '@/navigation/editorRoute';
import type { WallpaperContent } from '@/types/wallpaper';

const BUSY_LABELS: Partial<Record<WallpaperStatus, string>> = {
  openingPhoto: wallpaperStrings.openingPhoto,
  saving: wallpaperStrings.saving,
};

interface Props {
  content: WallpaperContent;
  maker: WallpaperMaker;
}

function FailureNotice({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  const action = { label: commonStrings.retry, onPress: onRetry };
  return <Notice icon="alert-circle-outline" tone="danger" title={title} message={message} action={action} />;
}

function StatusNotice({ content, maker }: Props): ReactNode {
  if (maker.status === 'photoFailed') {
    const { photoFailedTitle, photoFailedMessage } = wallpaperStrings;
    return <FailureNotice title={photoFailedTitle} message={photoFailedMessage} onRetry={maker.choosePhoto} />;
  }
  if (maker.status === 'saveFailed') {
    const { saveFailedTitle, saveFailedMessage } = wallpaperStrings;
    return <FailureNotice title={saveFailedTitle} message={saveFailedMessage} onRetry={maker.saveImage} />;
  }
  if (content.rows.length > 0) return null;
  const addTodo = (): void => openEditor({ screen: 'today', date: content.date, categoryFilter: undefined });
  return (
    <Notice
      icon="format-list-checks"
      title={wallpaperStrings.emptyTitle}
      message={wallpaperStrings.emptyMessage}
      action={{ label: wallpaperStrings.add, onPress: addTodo }}
    />
  );
}

/** The Save button, below a notice about a failure or an empty list. */
export function SaveBar({ content, maker }: Props): ReactNode {
  const busyLabel = BUSY_LABELS[maker.status];
  return (
    <View style={styles.bar}>
      <StatusNotice content={content} maker={maker} />
      <Button
        label={busyLabel ?? wallpaperStrings.save}
        icon="tray-arrow-down"
        isBusy={busyLabel !== undefined}
        onPress={maker.saveImage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md },
});
