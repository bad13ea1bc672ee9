import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { wallpaperStrings } from '@/constants/strings/wallpaper';
import { SPACING } from '@/constants/theme';
import { WALLPAPER_GRADIENTS } from '@/constants/wallpaper';
import { useColors } from '@/hooks/useColors';
import type { WallpaperBackground, WallpaperGradientName } from '@/types/preferences';
import type { WallpaperBackdrop } from '@/types/wallpaper';

import { BackgroundOption, THUMBNAIL_SIZE } from './BackgroundOption';
import { GradientArtwork } from './GradientArtwork';

const GRADIENT_NAMES = Object.keys(WALLPAPER_GRADIENTS) as WallpaperGradientName[];
/** Below this width of the photo control, the gradients move to a line of their own. */
const MIN_PHOTO_CONTROL_WIDTH = 82;

interface Props {
  backdrop: WallpaperBackdrop;
  photoUri: string | null;
  onSelect: (background: WallpaperBackground) => void;
  onChoosePhoto: () => void;
}

export function BackgroundPicker({ backdrop, photoUri, onSelect, onChoosePhoto }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={wallpaperStrings.background} style={styles.picker}>
      <View style={[styles.photoControl, { flexBasis: MIN_PHOTO_CONTROL_WIDTH * fontScale }]}>
        {photoUri ? (
          <BackgroundOption
            label={wallpaperStrings.yourPhoto}
            isSelected={backdrop.kind === 'photo'}
            onSelect={() => onSelect('photo')}
          >
            <Image source={photoUri} accessibilityLabel="" cachePolicy="memory" style={styles.photo} />
          </BackgroundOption>
        ) : (
          <Touchable
            label={wallpaperStrings.choosePhoto}
            onPress={onChoosePhoto}
            style={[styles.chooseButton, { backgroundColor: colors.primaryTint }]}
          >
            <Icon name="image-plus-outline" size={20} color="primary" />
            <Text variant="badge" color="primary" style={styles.chooseLabel}>
              {wallpaperStrings.choosePhoto}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.gradients}>
        {GRADIENT_NAMES.map((name) => (
          <BackgroundOption
            key={name}
            label={wallpaperStrings.gradients[name]}
            isSelected={backdrop.kind === 'gradient' && backdrop.name === name}
            onSelect={() => onSelect(name)}
          >
            <GradientArtwork name={name} size={THUMBNAIL_SIZE} />
          </BackgroundOption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  photoControl: { flexGrow: 1 },
  photo: { height: THUMBNAIL_SIZE.height },
  chooseButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: 12,
  },
  chooseLabel: { flexShrink: 1 },
  gradients: { flexDirection: 'row' },
});
