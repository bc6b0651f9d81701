import { getUniqueNames } from '@/domain/unique-names';

function listUniqueNames(...names: string[]) {
  return [...getUniqueNames(names.map((name, index) => ({ id: `id${index}`, name }))).values()];
}

test('names that differ only in case are numbered', () => {
  expect(listUniqueNames('Hazel', 'hazel', 'Hazel')).toEqual(['Hazel', 'hazel (2)', 'Hazel (3)']);
});

test('the lowest id keeps the name', () => {
  const names = getUniqueNames([
    { id: 'b', name: 'Dot' },
    { id: 'a', name: 'Dot' },
  ]);
  expect(names.get('a')).toBe('Dot');
});

test('a numbered name skips the real name of another record', () => {
  expect(listUniqueNames('Dot', 'Dot', 'Dot (2)')).toEqual(['Dot', 'Dot (3)', 'Dot (2)']);
});

test('a numbered name stays within the length limit', () => {
  const name = 'x'.repeat(40);
  expect(listUniqueNames(name, name)[1]).toBe(`${'x'.repeat(36)} (2)`);
});

test('truncation does not split a surrogate pair', () => {
  const name = `${'x'.repeat(35)}🐔`;
  expect(listUniqueNames(name, name)[1]).toBe(`${'x'.repeat(35)} (2)`);
});
