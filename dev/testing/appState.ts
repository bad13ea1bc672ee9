import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

/** Forgets the listeners of earlier tests. Call it before each test that uses `setAppState`. */
export function resetAppState(): void {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
}

/** Emits a change through React Native's Jest mock of `AppState`, without advancing the clock. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}
