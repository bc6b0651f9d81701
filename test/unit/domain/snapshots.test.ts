import { listDates } from '@/domain/dates';
import {
  getSnapshotFileName,
  listExpiredSnapshots,
  parseSnapshotFileNames,
} from '@/domain/snapshots';

function createSnapshots(dates: string[], kind = 'automatic') {
  return parseSnapshotFileNames(dates.map((date) => getSnapshotFileName(date, 'id', kind)));
}

test('daily use retains the last 7 days and the 4 Mondays before them', () => {
  let dates: string[] = [];
  for (const today of listDates({ start: '2026-01-01', end: '2026-06-10' })) {
    const snapshots = createSnapshots([...dates, today]);
    const expiredSnapshots = listExpiredSnapshots(snapshots, today);
    dates = snapshots
      .filter((snapshot) => !expiredSnapshots.includes(snapshot))
      .map(({ date }) => date);
  }
  expect(dates.reverse()).toEqual([
    '2026-05-11',
    '2026-05-18',
    '2026-05-25',
    '2026-06-01',
    ...listDates({ start: '2026-06-04', end: '2026-06-10' }),
  ]);
});

test('automatic snapshots do not expire while the app is unused', () => {
  const snapshots = createSnapshots(['2024-01-01', '2024-01-02', '2026-06-10']);
  expect(listExpiredSnapshots(snapshots, '2026-06-10')).toEqual([]);
});

test('a snapshot from before a restore expires after 30 days', () => {
  const snapshots = [
    ...createSnapshots(listDates({ start: '2026-06-04', end: '2026-06-10' })),
    ...createSnapshots(['2026-05-10', '2026-05-11'], 'beforeRestore'),
  ];
  expect(listExpiredSnapshots(snapshots, '2026-06-10')).toMatchObject([{ date: '2026-05-10' }]);
});

test('a snapshot from before a restore survives a clock that jumps years ahead', () => {
  const snapshots = [
    ...createSnapshots(['2031-01-01']),
    ...createSnapshots(['2026-06-10'], 'beforeRestore'),
    ...createSnapshots(listDates({ start: '2026-06-04', end: '2026-06-10' })),
  ];
  expect(listExpiredSnapshots(snapshots, '2031-01-01')).toEqual([]);
});

test('snapshots from a clock that was ahead do not displace the daily ones', () => {
  const snapshots = createSnapshots([
    ...listDates({ start: '2031-01-01', end: '2031-01-07' }),
    ...listDates({ start: '2026-06-04', end: '2026-06-10' }),
  ]);
  expect(listExpiredSnapshots(snapshots, '2026-06-10')).toEqual([]);
});
