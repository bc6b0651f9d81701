import { screen } from '@testing-library/react-native';

import { openNodeConnection } from '../../scripts/node-sqlite';
import { createFaultyConnection } from '../support/faulty-connection';
import { pressButton, renderApp } from '../support/render-app';
import { advanceTimers } from './support/events';

const SAVE_ERROR_TITLE = 'Your latest changes aren’t saved yet';

async function renderAppWithFullDisk() {
  const connection = createFaultyConnection(openNodeConnection(':memory:'));
  await renderApp({ services: { database: { openConnection: async () => connection } } });
  connection.setFailurePredicate((sql) => sql.startsWith('INSERT'));
  return connection;
}

test('a tap plays haptic feedback', async () => {
  const { services } = await renderApp();
  await pressButton('Log an egg');
  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

test('Undo is offered for five seconds', async () => {
  await renderApp();
  await pressButton('Log an egg');
  await advanceTimers(4_900);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTimers(200);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a failed save shows the new count and an error, but no confirmation', async () => {
  await renderAppWithFullDisk();
  await pressButton('Log an egg');
  expect(screen.getByTestId('day-total')).toHaveDisplayValue('1');
  expect(screen.getByText(SAVE_ERROR_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Egg 1 today')).toBeNull();
});

test('a successful retry replaces the error with the confirmation', async () => {
  const connection = await renderAppWithFullDisk();
  await pressButton('Log an egg');
  connection.setFailurePredicate(() => false);
  await advanceTimers(2_000);
  expect(screen.getByText('Egg 1 today')).toBeOnTheScreen();
  expect(screen.queryByText(SAVE_ERROR_TITLE)).toBeNull();
});
