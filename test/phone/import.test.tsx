import { screen } from '@testing-library/react-native';

import { getTotalsByDate } from '../support/import';
import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { createMemoryFile } from '../support/spreadsheets';

async function pickEggLog(content: string | Uint8Array) {
  const { store, services } = await renderApp({ initialUrl: '/settings' });
  jest.spyOn(services.files, 'pickFile').mockResolvedValue(createMemoryFile(content));
  await pressButton('Import eggs');
  return store;
}

async function importEggLog() {
  const store = await pickEggLog('\uFEFFDate,Hazel,Zoë\n2025-03-13,1,1');
  await screen.findByText('Hazel (1 egg) and Zoë (1 egg)');
  await pressButton('Import');
  await screen.findByText('Imported eggs for 1 day');
  return store;
}

test('a picked file is previewed and imported', async () => {
  expect(getTotalsByDate(await importEggLog())).toEqual({ '2025-03-13': 2 });
});

test('Settings undoes the import after a native confirmation', async () => {
  const store = await importEggLog();
  await pressButton('Undo import');
  await pressAlertButton('Undo it');
  await screen.findByText('Import undone');
  expect(getTotalsByDate(store)).toEqual({});
});

test('the phone’s TextDecoder refuses Windows-1252 text', async () => {
  await pickEggLog(Buffer.from('Date,Hazel,Zoë\n2025-03-13,1,1', 'latin1'));
  expect(await screen.findByText(/encoding isn’t UTF-8/)).toBeOnTheScreen();
});
