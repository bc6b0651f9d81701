import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { Alert } from 'react-native';

import { AppProviders } from '@/features/shell/app-providers';
import { createStoreLoader } from '@/features/startup/store-loader';
import type { Services } from '@/services/services';
import type { FlockStore } from '@/store/open-store';

import { createNodeFileService } from '../../scripts/node-files';
import { openNodeConnection } from '../../scripts/node-sqlite';
import { REAL_SCHEDULERS } from './clock';
import { createTemporaryDirectory } from './store';

interface RenderOptions {
  initialUrl?: string;
  services?: Partial<Services>;
  /** Runs on the loaded store before the first render. */
  seedStore?(store: FlockStore, flockId: string): Promise<unknown>;
}

function createTestServices(): Services {
  return {
    database: { openConnection: async () => openNodeConnection(':memory:') },
    files: createNodeFileService(createTemporaryDirectory()),
    photos: {
      pickPhoto: async () => ({ status: 'cancelled' }),
      recoverPendingPhoto: async () => null,
    },
    haptics: { playTap: jest.fn() },
  };
}

/** Renders the whole app, with its real routes, on real SQLite. Timers are fake afterwards. */
export async function renderApp({ initialUrl = '/', seedStore, ...options }: RenderOptions = {}) {
  jest.spyOn(Alert, 'alert').mockReset();
  const services = { ...createTestServices(), ...options.services };
  const storeLoader = createStoreLoader(services.database, services.files);
  await new Promise<void>((resolve) => storeLoader.subscribe(resolve));
  const { store } = storeLoader.getState() as { store: FlockStore };
  const flockId = store?.getSettings().activeFlockId;
  await seedStore?.(store, flockId);

  jest.useFakeTimers({ now: Date.now(), doNotFake: REAL_SCHEDULERS });
  render(
    <AppProviders services={services} storeLoader={storeLoader}>
      <ExpoRoot context={getMockContext('./src/app')} location={initialUrl} />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return { store, flockId, services };
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Presses a button of the most recent native alert. */
export async function pressAlertButton(text: string) {
  const [, , buttons] = jest.mocked(Alert.alert).mock.lastCall;
  await act(async () => buttons.find((button) => button.text === text).onPress());
}
