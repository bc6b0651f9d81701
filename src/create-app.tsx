import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppProviders } from '@/features/shell/app-providers';
import { createStoreLoader } from '@/features/startup/store-loader';
import type { Services } from '@/services/services';

/** Returns the root component. The splash screen stays up until the store has loaded or failed. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  const storeLoader = createStoreLoader(services.database, services.files);
  const routes = require.context('./app');

  return function App() {
    return (
      <AppProviders services={services} storeLoader={storeLoader}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
