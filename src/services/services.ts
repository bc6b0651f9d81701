import { createContext, use, type ComponentType } from 'react';

import type { AdSlot } from './ads';
import type { DatabaseService } from './database';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { PrintService } from './printing';
import type { PurchaseService } from './purchases';
import type { WeatherService } from './weather';

/** What an entry point passes to `createApp`. An optional service is absent where a build lacks it. */
export interface Services {
  database: DatabaseService;
  files: FileService;
  photos: PhotoService;
  haptics: HapticsService;
  printing: PrintService;
  notifications?: NotificationService;
  weather?: WeatherService;
  purchases?: PurchaseService;
  ads?: AdSlot;
  /** Extra content at the end of Settings. */
  SettingsExtension?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
