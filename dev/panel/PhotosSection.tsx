import type { ReactNode } from 'react';

import { PanelButton, PanelSection } from './PanelSection';
import { type PhotoLibraryMode, usePhotoLibraryMode } from '../standIns/photoLibrary';

const MODES: Record<string, PhotoLibraryMode> = {
  'Allow photos': 'allowed',
  'Deny photos': 'denied',
  'Slow photo save': 'slow',
  'Fail photo save': 'failing',
};

export function PhotosSection(): ReactNode {
  const currentMode = usePhotoLibraryMode((state) => state.mode);
  return (
    <PanelSection title="Photos" note="Saving downloads the image">
      {Object.entries(MODES).map(([label, mode]) => (
        <PanelButton
          key={mode}
          label={label}
          isSelected={mode === currentMode}
          onPress={() => usePhotoLibraryMode.setState({ mode })}
        />
      ))}
    </PanelSection>
  );
}
