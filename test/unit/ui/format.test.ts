const REGIONS = {
  US: { decimalSeparator: '.', digitGroupingSeparator: ',' },
  AU: { decimalSeparator: '.', digitGroupingSeparator: ',' },
  DE: { decimalSeparator: ',', digitGroupingSeparator: '.' },
  BR: { decimalSeparator: ',', digitGroupingSeparator: '.' },
  FR: { decimalSeparator: ',', digitGroupingSeparator: '\u202f' },
};

/** The module reads the device's locale once, when it loads. */
function loadFormatModule(regionCode: string): typeof import('@/ui/format') {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ regionCode, ...REGIONS[regionCode] }],
  }));
  return jest.requireActual('@/ui/format');
}

test.each([
  ['US', 'May 9, 2025'],
  ['AU', '9 May 2025'],
  ['DE', '9 May 2025'],
])('a date in %s is %s', (regionCode, expected) => {
  expect(loadFormatModule(regionCode).formatDate('2025-05-09', 'dayMonthYear')).toBe(expected);
});

test.each([
  ['US', '1,234.5'],
  ['DE', '1.234,5'],
  ['BR', '1.234,5'],
])('a number in %s is %s', (regionCode, expected) => {
  expect(loadFormatModule(regionCode).formatNumber(1234.5, 1)).toBe(expected);
});

test.each([
  ['US', '$1,234.50', 'USD'],
  ['AU', '$1,234.50', 'AUD'],
  ['DE', '1.234,50\u00a0€', 'EUR'],
  ['FR', '1\u202f234,50\u00a0€', 'EUR'],
] as const)('a price in %s is %s', (regionCode, expected, currency) => {
  expect(loadFormatModule(regionCode).formatMoney(123_450, currency)).toBe(expected);
});

test.each([
  ['2026-05-01', '2026-05-09', '1 May to 9 May'],
  ['2025-05-01', '2025-05-09', '1 May to 9 May 2025'],
  ['2025-05-10', '2026-05-09', '10 May 2025 to 9 May 2026'],
])('in 2026, the range from %s to %s is %s', (start, end, expected) => {
  jest.useFakeTimers({ now: new Date('2026-06-10T12:00:00') });
  expect(loadFormatModule('AU').formatDateRange({ start, end })).toBe(expected);
});
