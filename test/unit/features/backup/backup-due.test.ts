import { isBackupDue } from '@/features/backup/backup-due';
import { addBird } from '@/store/commands/birds';
import { setDayTotal } from '@/store/commands/eggs';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const TODAY = '2026-06-10';

test.each([
  ['there are no records', [], null, false],
  ['the first egg is 29 days old', ['2026-05-12'], null, false],
  ['the first egg is 30 days old', ['2026-05-11'], null, true],
  ['nothing was logged since an old backup', ['2025-01-01'], '2025-01-01', false],
  ['logging resumed 29 days ago', ['2025-01-01', '2026-05-12'], '2025-01-01', false],
  ['logging resumed 30 days ago', ['2025-01-01', '2026-05-11'], '2025-01-01', true],
  ['the notice was dismissed today', ['2025-01-01'], TODAY, false],
])('when %s (eggs %j, reset %s), isBackupDue is %s', async (_name, dates, resetDate, expected) => {
  const { store, flockId } = await openInitializedStore();
  for (const date of dates) await executeOrThrow(store, setDayTotal, { flockId, date, total: 1 });
  expect(isBackupDue(store, resetDate, TODAY)).toBe(expected);
});

test('a backup is due for a flock that has birds but no eggs yet', async () => {
  setClock('2026-05-01T09:00');
  const { store, flockId } = await openInitializedStore();
  await executeOrThrow(store, addBird, { flockId, name: 'Dot' });
  expect(isBackupDue(store, null, TODAY)).toBe(true);
});
