import { act, screen } from '@testing-library/react-native';

import { saveChickBatch } from '@/store/commands/chick-batches';
import { saveIncubation } from '@/store/commands/incubations';
import { setPremium } from '@/store/commands/settings';
import { saveVaccination } from '@/store/commands/vaccinations';

import { setClock } from '../support/clock';
import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { chooseOption, typeText } from './support/events';

const BATCH = { id: 'batch', hatchDate: '2026-05-01', startCount: 7, currentCount: 7 };
const INCUBATION = { id: 'eggs', setOn: '2026-06-01', eggCount: 6, incubationDays: 21 };
const VACCINATION = {
  id: 'dose',
  date: '2026-05-01',
  vaccine: 'mareks',
  nextDoseDate: '2026-06-01',
};

function renderRoute(path: string) {
  setClock('2026-06-10T10:00');
  return renderApp({
    initialUrl: `/(records)${path}`,
    async seedStore(store, flockId) {
      await store.execute(saveChickBatch, { ...BATCH, flockId });
      await store.execute(saveIncubation, { ...INCUBATION, flockId });
    },
  });
}

test('a change of species keeps an incubation length that the keeper typed', async () => {
  await renderRoute('/incubation/new/edit');
  await typeText('Incubation length', '35');
  await chooseOption('Duck');
  expect(screen.getByLabelText('Incubation length')).toHaveDisplayValue('35');
});

test('without a notification service, the incubation page says that it cannot remind', async () => {
  await renderRoute('/incubation/eggs');
  expect(screen.getByText('Reminders need the phone app')).toBeVisible();
});

test('deleting an incubation returns to the list', async () => {
  await renderRoute('/chicks');
  await pressButton(/^6 chicken eggs/);
  await pressButton('Edit');
  await pressButton('Delete these eggs');
  await pressAlertButton('Delete');
  expect(await screen.findByRole('heading', { name: 'Chicks' })).toBeVisible();
});

test('an upgrade during graduation offers every chick as a bird', async () => {
  const { store } = await renderRoute('/chick-batch/batch/graduate');
  await act(() => store.execute(setPremium, true));
  expect(screen.getByLabelText('Add to the flock as birds')).toHaveDisplayValue('7');
});

test('a blank name beyond the bird count does not block graduation', async () => {
  const { store } = await renderRoute('/chick-batch/batch/graduate');
  await typeText('Name of bird 2', '');
  await typeText('Add to the flock as birds', '1');
  await pressButton('Save');
  expect(store.listRecords('birds')).toMatchObject([{ name: 'Chick 1' }]);
});

test.each([
  ['2026-06-19', '6 chicken eggs due in 3 days'],
  ['2026-06-22', '6 chicken eggs due today'],
  ['2026-06-26', 'Marek’s dose overdue since 1 Jun'],
])(
  'with an incubation and an overdue dose, Today on %s shows "%s"',
  async (date, expectedTitle) => {
    setClock(`${date}T10:00`);

    await renderApp({
      async seedStore(store, flockId) {
        await store.execute(saveIncubation, { ...INCUBATION, flockId });
        await store.execute(saveVaccination, VACCINATION);
      },
    });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);
