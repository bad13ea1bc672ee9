import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import type { Adapters } from '@/adapters/types';
import { AdaptersContext } from '@/hooks/useServices';
import { usePendingCompletions } from '@/store/pendingCompletions';
import { hideSnackbar } from '@/store/snackbar';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

/** Runs the timers of the next `durationMs` and the renders that they cause. `renderRouter` enables fake timers. */
export async function advanceTime(durationMs = 100): Promise<void> {
  // Each act() flushes one round of effects, and an effect may start the timer or the read of the next.
  for (const stepMs of [0, 0, durationMs, 0]) await act(() => jest.advanceTimersByTimeAsync(stepMs));
}

/** Renders the real route tree on `adapters`. */
export async function renderRoutes(adapters: Adapters, initialUrl = '/'): Promise<void> {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
  hideSnackbar();
  usePendingCompletions.setState({}, true);
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTime();
}

/** Launches the app on a new test device. */
export async function renderApp({ url, ...options }: TestDeviceOptions & { url?: string } = {}): Promise<TestDevice> {
  const device = await createTestDevice(options);
  await renderRoutes(device.adapters, url);
  return device;
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Emits a change through React Native's Jest mock of `AppState`, without advancing the clock. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}
