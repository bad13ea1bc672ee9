import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ColorsProvider } from '@/components/shell/ColorsProvider';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { LaunchGate } from '@/components/shell/LaunchGate';
import { Snackbar } from '@/components/shell/Snackbar';
import { SheetHost } from '@/components/ui/SheetHost';
import { shellStrings } from '@/constants/strings/shell';

// LaunchGate hides it.
void keepSplashScreen();

/** Puts the tabs under a screen that a link opens on a cold start, so that Back has a target. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ColorsProvider>
      <FailureScreen
        title={shellStrings.unexpectedErrorTitle}
        message={shellStrings.unexpectedErrorMessage}
        onRetry={() => void retry()}
      />
    </ColorsProvider>
  );
}

export default function AppLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorsProvider>
          <LaunchGate>
            <SheetHost>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Screen name="(tabs)" />
                {/* In an iOS page sheet, the sheet library underestimates how much the keyboard covers. */}
                <Stack.Screen name="editor" options={{ presentation: 'fullScreenModal' }} />
              </Stack>
              <Snackbar />
            </SheetHost>
          </LaunchGate>
        </ColorsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
