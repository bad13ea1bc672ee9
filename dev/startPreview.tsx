import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { registerBackgroundHandlers } from '@/services/background';

import { installBrowserShims } from './browserShims';
import { getLaunchParameter } from './launchParameters';
import { DevPanel } from './panel/DevPanel';
import { previewAdapters } from './previewAdapters';
import { previewApi } from './previewApi';
import { applyFontScaleParameter } from './standIns/fontScale';
import { applyRegionalParameters } from './standIns/regionalSettings';

export async function startPreview(): Promise<void> {
  installBrowserShims();
  applyRegionalParameters();
  applyFontScaleParameter();
  const hasPanel = getLaunchParameter('panel') !== 'off';
  const now = getLaunchParameter('now');
  if (now) previewApi.setClock(now);
  if (getLaunchParameter('data') === 'sample') await previewApi.loadSampleData();

  globalThis.dayhuePreview = previewApi;
  registerBackgroundHandlers(previewAdapters);
  registerRootComponent(() => (
    <>
      <AppRoot adapters={previewAdapters} />
      {hasPanel && <DevPanel />}
    </>
  ));
}
