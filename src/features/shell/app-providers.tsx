import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { ServicesContext, type Services } from '@/services/services';
import { ConfirmationProvider } from '@/ui/confirmation/confirmation-provider';
import { createStylesHook, MAX_CONTENT_WIDTH, ThemeProvider } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';
import { TodayProvider } from '@/ui/use-today';

import { StartupGate } from '../startup/startup-gate';
import type { StoreLoader } from '../startup/store-loader';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  storeLoader: StoreLoader;
}

function CenteredColumn({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.window}>
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

export function AppProviders({ services, storeLoader, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <TodayProvider>
            <ToastProvider>
              <ConfirmationProvider>
                <StatusBar style="auto" />
                <CenteredColumn>
                  <StartupGate storeLoader={storeLoader}>{children}</StartupGate>
                </CenteredColumn>
              </ConfirmationProvider>
            </ToastProvider>
          </TodayProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
