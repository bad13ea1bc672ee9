import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { SPACING } from '@/constants/theme';
import { useUpdatePreferences } from '@/hooks/useUpdatePreferences';
import type { WallpaperMaker } from '@/hooks/useWallpaperMaker';
import type { Wallpaper } from '@/types/wallpaper';

import { BackgroundPicker } from './BackgroundPicker';
import { DimSlider } from './DimSlider';

export function WallpaperControls({ wallpaper, maker }: { wallpaper: Wallpaper; maker: WallpaperMaker }): ReactNode {
  const updatePreferences = useUpdatePreferences();
  return (
    <Card style={[styles.card, maker.status === 'saving' && styles.locked]}>
      <BackgroundPicker
        backdrop={wallpaper.backdrop}
        photoUri={maker.photoUri}
        onSelect={maker.selectBackground}
        onChoosePhoto={maker.choosePhoto}
      />
      <SegmentedControl
        label={wallpaperStrings.position}
        options={wallpaperStrings.positions}
        value={wallpaper.position}
        onChange={(wallpaperPosition) => void updatePreferences({ wallpaperPosition })}
      />
      <DimSlider
        percent={wallpaper.dimPercent}
        onChange={(wallpaperDimPercent) => void updatePreferences({ wallpaperDimPercent })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.sm },
  locked: { pointerEvents: 'none' },
});
