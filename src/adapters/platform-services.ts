import type { Services } from '@/services/services';

import { databaseService } from './database';
import { fileService } from './files';
import { hapticsService } from './haptics';
import { createConfiguredPurchaseService } from './included-premium';
import { createNotificationService } from './notifications';
import { createPhotoService } from './photos';
import { createPrintService } from './printing';
import { createConfiguredWeatherService } from './weather';

/** Creates the real services that this platform and build configuration provide. */
export function createPlatformServices(): Services {
  return {
    database: databaseService,
    files: fileService,
    photos: createPhotoService(fileService),
    haptics: hapticsService,
    printing: createPrintService(fileService),
    notifications: createNotificationService(),
    weather: createConfiguredWeatherService(),
    purchases: createConfiguredPurchaseService(),
  };
}
