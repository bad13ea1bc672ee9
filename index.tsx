import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/device';
import { AppRoot } from '@/AppRoot';

const adapters = createDeviceAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
