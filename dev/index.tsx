import '@expo/metro-runtime';
import './launchParameters';

import { startPreview } from './startPreview';

void startPreview();
