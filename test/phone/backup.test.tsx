import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

import { runDailyMaintenance } from '@/features/backup/operations';
import { logEgg, setDayTotal } from '@/store/commands/eggs';

import { openNodeFile } from '../../scripts/node-files';
import { openNodeConnection } from '../../scripts/node-sqlite';
import { createInstall } from '../support/backup';
import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { createDatabasePath } from '../support/store';
import { advanceTimers } from './support/events';

const CORRUPT_CONTENT = 'not a database '.repeat(500);

/** Returns services with a snapshot of one egg, and a database file that holds `content`. */
async function createServices(content: string | null) {
  const install = await createInstall();
  await install.store.execute(logEgg);
  await runDailyMaintenance(install);
  const databasePath = createDatabasePath();
  const archivePath = `${databasePath}.archived`;
  if (content !== null) writeFileSync(databasePath, content);
  const database = {
    openConnection: async () => openNodeConnection(databasePath),
    archiveDatabase: async () => renameSync(databasePath, archivePath),
  };
  return { services: { database, files: install.files }, archivePath };
}

describe('recovery', () => {
  test.each([
    ['missing', null],
    ['zero-length', ''],
    ['corrupt', CORRUPT_CONTENT],
  ])('a %s database is restored from a snapshot', async (_name, content) => {
    await renderApp(await createServices(content));
    await pressButton(/1 egg/);
    await pressButton('Replace my records');
    expect(await screen.findByTestId('day-total')).toHaveDisplayValue('1');
  });

  test('a missing database is still reported on the next launch', async () => {
    const { services } = await createServices(null);
    await renderApp({ services });
    screen.unmount();
    await renderApp({ services });
    expect(await screen.findByText('Your records are missing')).toBeOnTheScreen();
  });

  test('starting empty archives the corrupt file unchanged', async () => {
    const { services, archivePath } = await createServices(CORRUPT_CONTENT);
    await renderApp({ services });
    await pressButton('Start with no records');
    await pressAlertButton('Start empty');
    await screen.findByTestId('day-total');
    expect(readFileSync(archivePath, 'utf8')).toBe(CORRUPT_CONTENT);
  });

  test('a refused file does not archive the corrupt database', async () => {
    const { services, archivePath } = await createServices(CORRUPT_CONTENT);
    services.files.pickFile = async () => openNodeFile('package.json');
    await renderApp({ services });
    await pressButton('Restore backup');
    await screen.findByText(/isn’t a Flock Tracker backup/);
    expect(existsSync(archivePath)).toBe(false);
  });
});

describe('a cancelled share sheet', () => {
  beforeEach(async () => {
    const { services } = await renderApp({ initialUrl: '/settings' });
    services.files.shareFiles = async () => 'cancelled';
    await pressButton('Back up');
    await advanceTimers(100);
  });

  test('does not count as a backup', () => {
    expect(screen.getByText('No backup made yet')).toBeOnTheScreen();
  });

  test('leads to a question only on Android, where that outcome is unreliable', () => {
    const titles = jest.mocked(Alert.alert).mock.calls.map(([title]) => title);
    expect(titles).toEqual(Platform.OS === 'android' ? ['Did you save the backup?'] : []);
  });
});

test('"Not now" dismisses the backup notice', async () => {
  await renderApp({
    seedStore: (store, flockId) =>
      store.execute(setDayTotal, { flockId, date: '2025-01-01', total: 2 }),
  });
  await screen.findByText('Time for a backup?');
  await pressButton('Not now');
  expect(screen.queryByText('Time for a backup?')).toBeNull();
});
