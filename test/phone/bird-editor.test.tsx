import { act, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';

import { getToday } from '@/domain/dates';
import { saveWeight } from '@/store/commands/bird-weights';
import { addBird } from '@/store/commands/birds';
import { addCreditedEgg } from '@/store/commands/eggs';
import { updateSettings } from '@/store/commands/settings';
import type { FlockStore } from '@/store/open-store';

import { pressButton, renderApp } from '../support/render-app';
import { executeOrThrow } from '../support/store';
import { chooseOption, typeText } from './support/events';

function addOldFlock(store: FlockStore) {
  const flock = { id: 'orchard', name: 'Orchard', createdAt: '2020-01-01T12:00:00Z' };
  return executeOrThrow(store, (transaction) => transaction.putRecord('flocks', flock));
}

describe('a new bird', () => {
  async function addBirdToFlock(flockName: string) {
    const { store } = await renderApp({ initialUrl: '/flock', seedStore: addOldFlock });
    await pressButton('Add bird');
    await typeText('Name', 'Hazel');
    await chooseOption(flockName);
    await pressButton('Save');
    return store.listRecords('birds')[0];
  }

  test('is already here in a flock created this week', async () => {
    expect((await addBirdToFlock('My flock')).history[0].date).toBeNull();
  });

  test('arrives today in an older flock', async () => {
    expect((await addBirdToFlock('Orchard')).history[0].date).toBe(getToday());
  });
});

test('a save keeps an arrival and a weight that changed while the editor was open', async () => {
  const { store, flockId } = await renderApp({
    initialUrl: '/flock',
    seedStore: (seededStore, id) =>
      seededStore.execute(addBird, { flockId: id, name: 'Hazel', arrivalDate: '2025-06-01' }),
  });
  await pressButton(/^Hazel/);
  await pressButton('Edit');
  await typeText('Name', 'Hazelnut');
  const key = { birdId: store.listRecords('birds')[0].id, date: '2025-05-01' };
  await act(() => store.execute(addCreditedEgg, { ...key, flockId }));
  await act(() => store.execute(saveWeight, { ...key, weightKg: 2.5 }));
  await pressButton('Save');
  expect(store.listRecords('birds')).toMatchObject([
    { name: 'Hazelnut', history: [{ date: '2025-05-01' }], weights: [{ weightKg: 2.5 }] },
  ]);
});

test.each([
  ['chicken', '5,5', 2.49476],
  ['quail', '8', 0.2268],
] as const)(
  'with pounds selected, a %s weight typed as %s is %d kg',
  async (species, text, expectedKg) => {
    const { store } = await renderApp({
      initialUrl: '/flock',
      async seedStore(seededStore, flockId) {
        await seededStore.execute(updateSettings, { weightUnit: 'lb' });
        await seededStore.execute(addBird, { flockId, name: 'Hazel', species });
      },
    });
    await pressButton(/^Hazel/);
    await pressButton('Add weight');
    await typeText('Weight', text);
    await pressButton('Save');
    expect(store.listRecords('birds')[0].weights[0].weightKg).toBeCloseTo(expectedKg, 4);
  },
);

describe('a refused save', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/flock' });
    await pressButton('Add bird');
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_container, onMeasure) => onMeasure(0, 120));
    await pressButton('Save');
    await screen.findByText('Enter a name.');
  });

  test('scrolls to the invalid field', () => {
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 120, animated: false });
  });

  test('does not open the keyboard over the message', () => {
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });
});
