import { useState } from 'react';

import type { ViewRef } from '@/adapters/photoLibrary';
import { buildWallpaperContent } from '@/domain/wallpaper/content';
import { getLockScreenSize } from '@/domain/wallpaper/geometry';
import { pickWallpaperPhoto, saveWallpaper } from '@/services/wallpaper';
import { useToday } from '@/store/deviceState';
import { usePreferences } from '@/store/preferences';
import type { Wallpaper } from '@/types/wallpaper';

import { useAgendaDay } from './queries';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';
import { type BackdropState, useWallpaperBackdrop } from './useWallpaperBackdrop';

export type WallpaperStatus = 'idle' | 'openingPhoto' | 'photoFailed' | 'saving' | 'saved' | 'saveFailed' | 'denied';

export interface WallpaperMaker extends Pick<BackdropState, 'photoUri' | 'selectBackground' | 'markPhotoDisplayed'> {
  /** `undefined` until today's to-dos are read. */
  wallpaper: Wallpaper | undefined;
  status: WallpaperStatus;
  choosePhoto(): void;
  /** Discards a photo that the capture view cannot display. */
  rejectPhoto(): void;
  saveImage(): void;
  openPermissionSettings(): void;
  resetStatus(): void;
}

/** The state and commands of the wallpaper maker. `captureViewRef` is the full-size view that is saved. */
export function useWallpaperMaker(captureViewRef: ViewRef): WallpaperMaker {
  const context = useServices();
  const { photoLibrary } = context.adapters;
  const agenda = useAgendaDay(useToday());
  const position = usePreferences((state) => state.wallpaperPosition);
  const dimPercent = usePreferences((state) => state.wallpaperDimPercent);
  const { backdrop, isBackdropDisplayed, replacePhoto, ...backdropState } = useWallpaperBackdrop();
  const [size] = useState(() => getLockScreenSize(photoLibrary.getScreenSize()));
  const [status, setStatus] = useState<WallpaperStatus>('idle');

  useOnForeground(async () => {
    if (status === 'denied' && (await photoLibrary.hasSavePermission())) setStatus('idle');
  });

  /** Runs `operation`, which resolves to the next status, unless another operation is running. */
  function runOperation(
    pendingStatus: WallpaperStatus,
    failureStatus: WallpaperStatus,
    operation: () => Promise<WallpaperStatus>,
  ): void {
    if (status === 'openingPhoto' || status === 'saving') return;
    setStatus(pendingStatus);
    operation().then(setStatus, (error: unknown) => {
      console.warn(error);
      setStatus(failureStatus);
    });
  }

  async function openPhoto(): Promise<WallpaperStatus> {
    const uri = await pickWallpaperPhoto(context, size);
    if (uri) await replacePhoto(uri);
    return 'idle';
  }

  function rejectPhoto(): void {
    void replacePhoto(null);
    setStatus('photoFailed');
  }

  function saveImage(): void {
    if (isBackdropDisplayed) runOperation('saving', 'saveFailed', () => saveWallpaper(context, captureViewRef, size));
  }

  const content = agenda && buildWallpaperContent(agenda.date, agenda.todos);
  return {
    ...backdropState,
    wallpaper: content && { size, content, backdrop, position, dimPercent },
    status: isBackdropDisplayed ? status : 'openingPhoto',
    choosePhoto: () => runOperation('openingPhoto', 'photoFailed', openPhoto),
    rejectPhoto,
    saveImage,
    openPermissionSettings: () => void photoLibrary.openPermissionSettings().catch(console.warn),
    resetStatus: () => setStatus('idle'),
  };
}
