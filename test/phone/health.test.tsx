import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { createPrintService } from '@/adapters/printing';
import { addDays, getToday } from '@/domain/dates';
import type { HealthEvent } from '@/domain/schemas/health-event';
import type { FileService } from '@/services/files';
import { addBird, deleteBird } from '@/store/commands/birds';
import { saveHealthEvent } from '@/store/commands/health-events';

import { createEvent } from '../support/care-records';
import { pressButton, renderApp } from '../support/render-app';
import { typeText } from './support/events';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

/** Renders the app with one hen, whose treatment began ten days ago. */
async function renderWithEvent(initialUrl: string, fields: Partial<HealthEvent> = {}) {
  const files = { copyFromUri: jest.fn(), shareFiles: jest.fn() };
  const { store } = await renderApp({
    initialUrl,
    services: { printing: createPrintService(files as unknown as FileService) },
    async seedStore(store, flockId) {
      await store.execute(addBird, { flockId, name: 'Maple' });
      const birdIds = store.listRecords('birds').map(({ id }) => id);
      await store.execute(
        saveHealthEvent,
        createEvent({ date: addDays(getToday(), -10), birdIds, ...fields }),
      );
    },
  });
  return { store, files };
}

describe('the vet report', () => {
  test('reaches expo-print as HTML with the page size of the region', async () => {
    await renderWithEvent('/health', { treatment: 'In the feed' });
    await pressButton(/^For the vet/);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: expect.stringContaining('In the feed'),
      width: 595,
      height: 842,
      margins: { top: 45, right: 45, bottom: 45, left: 45 },
    });
  });

  test('is shared as a named PDF from the exports directory', async () => {
    const { files } = await renderWithEvent('/health');
    await pressButton(/^For the vet/);
    const fileName = `my-flock-health-history-${getToday()}.pdf`;
    expect(files.copyFromUri).toHaveBeenCalledWith(
      'file:///cache/Print/1.pdf',
      'exports',
      fileName,
    );
    expect(files.shareFiles).toHaveBeenCalledWith([fileName], 'application/pdf');
  });

  test('shows a notice when rendering fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('PDF rendering failed.'));
    await renderWithEvent('/health');
    await pressButton(/^For the vet/);
    expect(screen.getByText('The history couldn’t be prepared')).toBeOnTheScreen();
  });
});

test('turning off "Still treating" makes today the last dose', async () => {
  const { store } = await renderWithEvent('/', { isStillTreating: true, withdrawalDays: 7 });
  await pressButton('Set the last dose');
  fireEvent(await screen.findByLabelText('Still treating'), 'valueChange', false);
  await pressButton('Save');
  expect(store.getRecord('healthEvents', 'event')).toMatchObject({
    isStillTreating: false,
    lastDoseDate: getToday(),
  });
});

test('a product used before does not fill in its withdrawal days', async () => {
  await renderWithEvent('/health', { product: 'Drops', withdrawalDays: 7 });
  await pressButton('Add health event');
  await pressButton('More');
  await typeText('Product', 'Dr');
  await pressButton('Drops');
  expect(screen.getByLabelText('Withdrawal days')).toHaveDisplayValue('');
});

test('an open editor still saves after its bird is deleted', async () => {
  const { store } = await renderWithEvent('/health-event/event', { id: 'event' });
  await act(() => store.execute(deleteBird, store.listRecords('birds')[0].id));
  await pressButton('Save');
  expect(await screen.findByText('Health event saved')).toBeOnTheScreen();
});
