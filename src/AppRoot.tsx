import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Adapters } from '@/adapters/types';
import { AdaptersContext } from '@/hooks/useServices';

const routeContext = require.context('./app', true, /\.tsx?$/);

export function AppRoot({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
