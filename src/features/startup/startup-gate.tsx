import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { StoreContext } from '@/store/hooks';
import { DISPLAY_FONT } from '@/ui/theme';

import { DatabaseErrorScreen } from './database-error-screen';
import type { StoreLoader } from './store-loader';

/** Renders `children` only with a loaded store, so no tap can precede the load. */
export function StartupGate({
  storeLoader,
  children,
}: PropsWithChildren<{ storeLoader: StoreLoader }>): ReactNode {
  const state = useSyncExternalStore(storeLoader.subscribe, storeLoader.getState);
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT]: Fraunces_600SemiBold });
  const isLoading = state.status === 'loading' || (!isFontLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'failed')
    return <DatabaseErrorScreen error={state.error} storeLoader={storeLoader} />;
  return <StoreContext value={state.store}>{children}</StoreContext>;
}
