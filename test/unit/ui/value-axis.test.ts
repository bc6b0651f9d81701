import fc from 'fast-check';

import { createCountAxis, createExtentAxis, createValueAxis } from '@/ui/chart/value-axis';

test.each([
  { values: [0, 0], expectedTicks: [0, 1, 2] },
  { values: [2.4], expectedTicks: [0, 1, 2, 3] },
  { values: [3, 13], expectedTicks: [0, 5, 10, 15] },
])('a count axis for $values has the ticks $expectedTicks', ({ values, expectedTicks }) => {
  expect(createCountAxis(values).ticks).toEqual(expectedTicks);
});

test('a value axis covers every value', () => {
  const valueArbitrary = fc.integer({ min: 0, max: 9_999 });
  fc.assert(
    fc.property(
      fc.array(valueArbitrary, { minLength: 1 }),
      fc.constantFrom(3, 4),
      (values, intervalCount) => {
        const { min, max } = createValueAxis(values, { intervalCount, minStep: 1 });
        expect(values.filter((value) => value < min || value > max)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 1_000 },
  );
});

test('an extent axis for a constant value is not empty', () => {
  expect(createExtentAxis([24, 24]).ticks).toEqual([24, 25]);
});

test('an extent axis for negative values has no negative zero', () => {
  expect(createExtentAxis([-3.5, -0.4]).ticks).toEqual([-4, 0]);
});
