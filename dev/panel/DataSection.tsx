import type { ReactNode } from 'react';

import { previewApi } from '../previewApi';
import { PanelButton, PanelSection } from './PanelSection';
import { useDatabaseFault } from '../standIns/database';

export function DataSection(): ReactNode {
  const areWritesFailing = useDatabaseFault((state) => state.fault === 'write');
  return (
    <PanelSection title="Data">
      <PanelButton label="Load sample data" onPress={() => void previewApi.loadSampleData()} />
      <PanelButton label="Reset" onPress={() => void previewApi.resetApp()} />
      <PanelButton
        label="Fail writes"
        isSelected={areWritesFailing}
        onPress={() => previewApi.setDatabaseFault(areWritesFailing ? null : 'write')}
      />
    </PanelSection>
  );
}
