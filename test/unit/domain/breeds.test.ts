import { listBreedSuggestions } from '@/domain/breeds';

test('a used breed comes before the common breeds', () => {
  expect(listBreedSuggestions('quail', ['Texas A&M']).slice(0, 2)).toEqual([
    'Texas A&M',
    'Bobwhite',
  ]);
});

test('a used spelling replaces the common spelling of the same breed', () => {
  const suggestions = listBreedSuggestions('chicken', ['Isa  brown']);
  expect(suggestions.filter((breed) => /^isa/i.test(breed))).toEqual(['Isa  brown']);
});
