import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createPlatformServices } from '@/adapters/platform-services';
import { createApp } from '@/create-app';

import { houseAdSlot } from './ads/house-ad-slot';
import { simulatedNotificationService } from './notifications/simulated-notification-service';
import { DevPanel } from './panel/dev-panel';
import { simulatedPurchaseService } from './purchases/simulated-purchase-service';
import { sampleWeatherService } from './weather/sample-weather-service';

const platformServices = createPlatformServices();

registerRootComponent(
  createApp({
    ...platformServices,
    notifications: platformServices.notifications ?? simulatedNotificationService,
    weather: platformServices.weather ?? sampleWeatherService,
    purchases: platformServices.purchases ?? simulatedPurchaseService,
    ads: houseAdSlot,
    SettingsExtension: DevPanel,
  }),
);
