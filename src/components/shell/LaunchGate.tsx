import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { shellStrings } from '@/constants/strings/shell';
import { useAppEffects } from '@/hooks/useAppEffects';
import { useLaunch } from '@/hooks/useLaunch';
import { ServicesContext } from '@/hooks/useServices';

import { FailureScreen } from './FailureScreen';

function AppEffects(): ReactNode {
  useAppEffects();
  return null;
}

/** Keeps the splash screen until fonts and data are ready, then provides the services to `children`. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { launch, retryLaunch } = useLaunch();

  useEffect(() => {
    if (launch.status !== 'loading') void hideSplashScreen();
  }, [launch.status]);

  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    return (
      <FailureScreen
        title={launch.isNewerDatabase ? shellStrings.newerDatabaseTitle : shellStrings.databaseErrorTitle}
        message={launch.isNewerDatabase ? shellStrings.newerDatabaseMessage : shellStrings.databaseErrorMessage}
        onRetry={retryLaunch}
      />
    );
  }
  return (
    <ServicesContext value={launch.context}>
      <QueryClientProvider client={launch.queryClient}>
        {children}
        <AppEffects />
      </QueryClientProvider>
    </ServicesContext>
  );
}
