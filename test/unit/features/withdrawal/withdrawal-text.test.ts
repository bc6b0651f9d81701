import { describeWithdrawals } from '@/features/withdrawal/withdrawal-text';

import { createHen } from '../../../support/care-records';
import { setClock } from '../../../support/clock';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

beforeEach(() => setClock('2026-06-10T10:00'));

function createWithdrawals(names: (string | null)[], end: string | null = '2026-06-12') {
  return names.map((name) => ({
    bird: name ? createHen(name) : null,
    start: '2026-06-01',
    end,
    eventId: 'event',
  }));
}

test.each([
  [['Maple'], 1, 'Maple’s eggs'],
  [['Maple', 'Hazel'], 2, 'eggs from Maple and Hazel'],
  [[...'ABCDEF'], 7, 'eggs from A, B, C, D and 2 others'],
  [[...'ABCDEF'], 6, 'the whole flock’s eggs'],
  [[null], 0, 'eggs from all treated birds'],
  [['Maple', null], 2, 'eggs from Maple and all other treated birds'],
])('%j among %i hens reads "%s"', (names, flockHenCount, expectedText) => {
  expect(describeWithdrawals(createWithdrawals(names), flockHenCount)).toEqual([
    `Discard ${expectedText} through 12 Jun`,
  ]);
});

test('each end has its own sentence, with a continuing treatment last', () => {
  expect(
    describeWithdrawals([...createWithdrawals(['Hazel'], null), ...createWithdrawals(['Maple'])]),
  ).toEqual([
    'Discard Maple’s eggs through 12 Jun',
    'Discard Hazel’s eggs until further notice (still treating)',
  ]);
});
