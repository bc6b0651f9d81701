import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createPlatformServices } from '@/adapters/platform-services';
import { createApp } from '@/create-app';

registerRootComponent(createApp(createPlatformServices()));
