import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { fileService } from '@/adapters/files';
import { addBird } from '@/store/commands/birds';
import { logEgg } from '@/store/commands/eggs';
import { setPremium } from '@/store/commands/settings';

import { pressButton, renderApp } from '../support/render-app';
import { advanceTimers } from './support/events';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The real library runs. It looks up its native module on import, so that is registered first.
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const openShareSheet: jest.Mock = NativeModules.RNShare.open;
const captureView: jest.Mock = NativeModules.RNViewShot.captureRef;

const getExportedFile = (fileName: string) => new File(Paths.cache, 'exports', fileName);

function renderWithRecords(initialUrl: string) {
  return renderApp({
    initialUrl,
    services: { files: fileService },
    async seedStore(store, flockId) {
      await store.execute(addBird, { flockId, name: 'Zoë' });
      await store.execute(logEgg, undefined);
      await store.execute(setPremium, true);
    },
  });
}

/** A job yields to the UI through timers, which are fake here. */
function runJobTimers() {
  return advanceTimers(100);
}

beforeEach(() => {
  openShareSheet.mockReset().mockResolvedValue({ success: true, message: '' });
});

describe('CSV export', () => {
  async function exportCsv() {
    await renderWithRecords('/settings');
    await pressButton('Export CSV');
    await runJobTimers();
  }

  test('acceptance 12: one share sheet opens with a file per record type', async () => {
    await exportCsv();
    const baseNames = [
      'eggs',
      'birds',
      'health',
      'vaccinations',
      'feed',
      'chicks',
      'weather',
      'status-history',
    ];
    const urls = baseNames.map((baseName) => getExportedFile(`${baseName}.csv`).uri);
    expect(openShareSheet.mock.calls).toEqual([[{ urls, type: 'text/csv', failOnCancel: false }]]);
  });

  test('a shared file holds its records in UTF-8', async () => {
    await exportCsv();
    expect(getExportedFile('birds.csv').textSync()).toContain('Zoë,My flock,,,Laying,Chicken,,');
  });

  test('dismissing the share sheet is not a failure', async () => {
    openShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });
    await exportCsv();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeEnabled();
    expect(screen.queryByText('The export wasn’t made')).toBeNull();
  });

  test('an error from the share sheet is shown', async () => {
    openShareSheet.mockRejectedValue(new Error('No activity found'));
    await exportCsv();
    expect(screen.getByText('The export wasn’t made')).toBeOnTheScreen();
  });
});

describe('year card', () => {
  // The test renderer creates no native view to resolve.
  jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

  async function shareCard() {
    await renderWithRecords('/year-card');
    await pressButton('Share card');
    fireEvent(screen.getByTestId('year-card-capture', { includeHiddenElements: true }), 'layout');
    await runJobTimers();
  }

  test('the share sheet receives a copy of the capture in the internal cache', async () => {
    const capture = new File(Paths.document, 'capture.png');
    capture.create();
    captureView.mockResolvedValue(capture.uri);
    await shareCard();
    const copy = getExportedFile(`year-card-${new Date().getFullYear()}.png`);
    expect(copy.exists).toBe(true);
    const content = Platform.OS === 'ios' ? { urls: [copy.uri] } : { url: copy.uri };
    expect(openShareSheet.mock.calls).toEqual([
      [{ ...content, type: 'image/png', failOnCancel: false }],
    ]);
  });

  test('a failed capture is shown', async () => {
    captureView.mockRejectedValue(new Error('Failed to snapshot view'));
    await shareCard();
    expect(screen.getByText(/Failed to snapshot view/)).toBeOnTheScreen();
  });
});
