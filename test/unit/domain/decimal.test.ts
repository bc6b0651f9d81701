import { parseDecimal } from '@/domain/decimal';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  [' 2,5 ', 2.5],
  [',5', 0.5],
  ['0,250', 0.25],
  ['-3', -3],
  ['−3,5', -3.5],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1 234', 1234],
  ['1,234,567', 1234567],
])('%j parses as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  ['1,250', 'Type 1250 or 1,25.'],
  ['2.125', 'Type 2125 or 2.1250.'],
])('%j is refused with both readings', (text, expectedMessage) => {
  expect(() => parseDecimal(text)).toThrow(expectedMessage);
});

test.each(['', 'lots', '1e3', '0x10', '1.2.3', '1 2'])('%j is refused as not a number', (text) => {
  expect(() => parseDecimal(text)).toThrow('Enter a number.');
});
