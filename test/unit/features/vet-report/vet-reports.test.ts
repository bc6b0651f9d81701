import type { CareRecords } from '@/domain/care-history';
import { createBirdReport, createFlockReport } from '@/features/vet-report/vet-reports';
import { getReportFileName, type Report } from '@/formats/report/report';
import { renderReportHtml } from '@/formats/report/report-html';

import {
  createCareRecords,
  createEvent,
  createHen,
  createVaccination,
} from '../../../support/care-records';
import { setClock } from '../../../support/clock';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));
// The weight formatter shares a module with keyboard settings, which import React Native.
jest.mock('react-native', () => ({}));

const FLOCK = { id: 'garden', name: 'Garden', createdAt: '2026-01-01T00:00:00Z' };
const MAPLE = createHen('Maple');

beforeEach(() => setClock('2026-06-10T10:00'));

function createContext(records: Partial<CareRecords> = {}) {
  return {
    records: createCareRecords(records),
    flocks: [FLOCK],
    today: '2026-06-10',
    weightUnit: 'kg' as const,
  };
}

function getRows(report: Report, titlePrefix: string) {
  return report.tables.find((table) => table.title.startsWith(titlePrefix)).rows;
}

test('a treatment row has the dose dates, product and withdrawal', () => {
  const healthEvents = [
    createEvent({ product: 'Drops', lastDoseDate: '2026-06-05', withdrawalDays: 7 }),
  ];
  expect(getRows(createBirdReport(MAPLE, createContext({ healthEvents })), 'Treatments')).toEqual([
    [
      ['1 Jun 2026', 'to 5 Jun 2026'],
      ['Worming', undefined],
      ['Drops', null],
      ['7 days', 'through 12 Jun 2026'],
    ],
  ]);
});

test('a bird report warns only of that bird’s withdrawal', () => {
  const healthEvents = [createEvent({ birdIds: ['Maple', 'Hazel'], withdrawalDays: 14 })];
  expect(createBirdReport(MAPLE, createContext({ healthEvents })).warnings).toEqual([
    'Discard Maple’s eggs through 15 Jun',
  ]);
});

test('a bird report omits the vaccinations of other birds', () => {
  const vaccinations = [createVaccination({ birdIds: ['Hazel'] })];
  expect(getRows(createBirdReport(MAPLE, createContext({ vaccinations })), 'Vaccinations')).toEqual(
    [],
  );
});

test('weights are listed newest first with their change', () => {
  const weights = [
    { date: '2026-01-05', weightKg: 2.5 },
    { date: '2026-03-05', weightKg: 2.3 },
  ];
  expect(getRows(createBirdReport({ ...MAPLE, weights }, createContext()), 'Weights')).toEqual([
    [['5 Mar 2026'], ['2.3 kg'], ['−0.2 kg']],
    [['5 Jan 2026'], ['2.5 kg'], [undefined]],
  ]);
});

test('markup in any text field is escaped', () => {
  const markup = '<b>bold</b>';
  const context = createContext({
    birds: [{ ...MAPLE, name: markup, breed: markup, notes: markup }],
    healthEvents: [
      createEvent({
        condition: 'other',
        conditionName: markup,
        treatment: markup,
        product: markup,
        notes: markup,
        withdrawalDays: 14,
      }),
    ],
    vaccinations: [
      createVaccination({
        vaccine: 'other',
        vaccineName: markup,
        batchNumber: markup,
        vet: markup,
        nextDoseDate: '2026-07-01',
      }),
    ],
  });
  const html = renderReportHtml(createFlockReport({ ...FLOCK, name: markup }, context));
  expect(html).toContain('&#60;b&#62;bold');
  expect(html).not.toContain('<b>');
});

test.each([
  ['Chloé / Bea', 'chloe-bea-health-history-2026-06-10.pdf'],
  ['花子', 'health-history-2026-06-10.pdf'],
])('the file name for "%s" is %s', (name, expectedFileName) => {
  const report = createBirdReport({ ...MAPLE, name }, createContext());
  expect(getReportFileName(report, '2026-06-10')).toBe(expectedFileName);
});

test.each([
  ['ABCDEF', 'All 6 birds now in care'],
  ['ABCDE', 'A, B, C, D and E'],
])('in a flock of six, the recipients %s read "%s"', (birdIds, expectedText) => {
  const birds = [...'ABCDEF'].map((name) => createHen(name));
  const context = createContext({ birds, healthEvents: [createEvent({ birdIds: [...birdIds] })] });
  const [row] = getRows(createFlockReport(FLOCK, context), 'Treatments');
  expect(row).toContainEqual(['Worming', expectedText]);
});
