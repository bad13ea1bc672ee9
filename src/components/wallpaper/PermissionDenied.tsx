import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { wallpaperStrings } from '@/constants/strings/wallpaper';

interface Props {
  onOpenSettings: () => void;
  onDismiss: () => void;
}

export function PermissionDenied({ onOpenSettings, onDismiss }: Props): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="image-off-outline"
        title={wallpaperStrings.deniedTitle}
        message={wallpaperStrings.deniedMessage}
      >
        <Button label={commonStrings.openSettings} onPress={onOpenSettings} />
        <Button label={commonStrings.notNow} variant="secondary" onPress={onDismiss} />
      </EmptyState>
    </ScreenScrollView>
  );
}
