import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/device';
import { AppRoot } from '@/AppRoot';
import { registerBackgroundHandlers } from '@/services/background';

const adapters = createDeviceAdapters();

registerBackgroundHandlers(adapters);
registerRootComponent(() => <AppRoot adapters={adapters} />);
