import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Adapters } from '@/adapters/types';
import { NewerDatabaseError, openServiceContext, type ServiceContext } from '@/services/context';
import { loadPreferences } from '@/services/preferences';
import { applyWidgetIntents } from '@/services/widget/refreshWidget';
import { refreshDeviceState, useDeviceState } from '@/store/deviceState';
import { usePreferences } from '@/store/preferences';

import { buildTodayQuery } from './queryOptions';
import { createQueryClient, refreshLocalQueries } from './useLocalQuery';
import { useAdapters } from './useServices';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; isNewerDatabase: boolean }
  | { status: 'ready'; context: ServiceContext; queryClient: QueryClient };

async function loadData(adapters: Adapters): Promise<LaunchState> {
  refreshDeviceState(adapters);
  const context = await openServiceContext(adapters);
  usePreferences.setState(await loadPreferences(context));
  await applyWidgetIntents(context);
  const queryClient = createQueryClient();
  context.changes.subscribe(() => void refreshLocalQueries(queryClient));
  await queryClient.prefetchQuery(buildTodayQuery(context, useDeviceState.getState().today));
  return { status: 'ready', context, queryClient };
}

async function launchApp(adapters: Adapters): Promise<LaunchState> {
  const fonts = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };
  const [data] = await Promise.allSettled([loadData(adapters), loadAsync(fonts)]);
  if (data.status === 'fulfilled') return data.value;
  console.warn(data.reason);
  return { status: 'failed', isNewerDatabase: data.reason instanceof NewerDatabaseError };
}

/** Loads the fonts, the database and Today's data. */
export function useLaunch(): { launch: LaunchState; retryLaunch: () => void } {
  const adapters = useAdapters();
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  useEffect(() => {
    void launchApp(adapters).then(setLaunch);
  }, [adapters]);
  return { launch, retryLaunch: () => void launchApp(adapters).then(setLaunch) };
}
