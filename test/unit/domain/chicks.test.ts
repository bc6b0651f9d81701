import { getOffspringBreed } from '@/domain/chicks';

test.each([
  [[], ''],
  [['Light Sussex', 'light  sussex'], 'Light Sussex'],
  [['Marans', 'Silkie'], 'Marans × Silkie'],
])('the offspring of %j has the breed "%s"', (parentBreeds, expectedBreed) => {
  expect(getOffspringBreed({ parentBreeds })).toBe(expectedBreed);
});
