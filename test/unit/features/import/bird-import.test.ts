import { createBirdFile } from '@/formats/csv-export/bird-files';
import { createExportContext } from '@/formats/csv-export/export-context';
import { addBird } from '@/store/commands/birds';

import { openImporter } from '../../../support/import';
import { executeOrThrow, readDataset } from '../../../support/store';

const FLOCKSTAR_LIST = `Flock,Name,Sex,Breed,Hatched,Active,Track Eggs,Notes
Backyard,Hazel,Female,Buff Orpington,4/15/2023,Yes,Yes,"Bossy, but kind"
Backyard,Rocky,Male,Marans,,Yes,No,
Backyard,Dot,Female,,3/2/2021,No,No,`;

test('reads Flockstar’s columns', async () => {
  const { store, flockId, importBirds } = await openImporter();
  await importBirds(FLOCKSTAR_LIST);
  expect(store.listRecords('birds')).toMatchObject([
    {
      flockId,
      name: 'Hazel',
      breed: 'Buff Orpington',
      hatchDate: '2023-04-15',
      status: 'laying',
      notes: 'Bossy, but kind',
    },
    { flockId, name: 'Rocky', hatchDate: null, status: 'rooster', notes: null },
    { flockId, name: 'Dot', breed: null, hatchDate: '2021-03-02', status: 'sold' },
  ]);
});

test('the keeper chooses the status of inactive birds', async () => {
  const { store, importBirds } = await openImporter();
  await importBirds(FLOCKSTAR_LIST, { inactiveStatus: 'deceased' });
  expect(store.listRecords('birds').at(-1).status).toBe('deceased');
});

test('the exported birds CSV imports with every field', async () => {
  const fields = {
    name: '=Zoë',
    breed: 'Pearl',
    hatchDate: '2024-05-06',
    status: 'pointOfLay',
    species: 'guineaFowl',
    eggColour: 'darkBrown',
    notes: 'Loud\n"very"',
  } as const;
  const source = await openImporter();
  await executeOrThrow(source.store, addBird, { flockId: source.flockId, ...fields });
  const { chunkFormatters } = createBirdFile(createExportContext(readDataset(source.store)));
  const { store, importBirds } = await openImporter();
  await importBirds(chunkFormatters.map((formatChunk) => formatChunk()).join(''));
  expect(store.listRecords('birds')).toMatchObject([fields]);
});

test.each([
  FLOCKSTAR_LIST,
  'Name,Flock\nHazel,Barn\nHazel,Orchard',
  'Name,Breed\nHazel,Sussex\nHazel,Marans',
])('importing list %# twice changes nothing', async (content) => {
  const { store, importBirds } = await openImporter();
  await importBirds(content);
  const dataset = readDataset(store);
  await importBirds(content);
  expect(readDataset(store)).toEqual(dataset);
});

test('the bird limit leaves out birds in care, but not a deceased one', async () => {
  const { store, importBirds } = await openImporter();
  const { overLimitNames } = await importBirds(
    'Name,Status\nAda,\nBea,\nCleo,\nDot,\nEve,Molting\nFay,\nGert,Died',
  );
  expect(overLimitNames).toEqual(['Fay']);
  expect(store.listRecords('birds').map((bird) => bird.name)).toEqual([
    'Ada',
    'Bea',
    'Cleo',
    'Dot',
    'Eve',
    'Gert',
  ]);
});

test.each([
  [',2024-01-01,', 'no name'],
  [`${'a'.repeat(41)},,`, '40 characters'],
  ['Hazel,2099-01-01,', 'in the future'],
  ['Hazel,last spring,', 'can’t be read as a date'],
  ['Hazel,,Grumpy', 'Use one of: Laying'],
])('the line %s is refused with its cause', async (line, cause) => {
  const { previewBirds } = await openImporter();
  const { list } = await previewBirds(`Name,Hatch date,Status\n${line}`);
  expect(list.refusedLines).toMatchObject([
    { row: { lineNumber: 2 }, cause: expect.stringContaining(cause) },
  ]);
});

test('a repeated line adds one bird', async () => {
  const { store, importBirds } = await openImporter();
  await importBirds('Name\nHazel\nhazel ');
  expect(store.listRecords('birds')).toHaveLength(1);
});

test('an unknown egg colour is kept in the notes', async () => {
  const { store, importBirds } = await openImporter();
  await importBirds('Our girls\n\nName,Egg color\nHazel,Olive');
  expect(store.listRecords('birds')).toMatchObject([
    { eggColour: null, notes: 'Egg colour: Olive' },
  ]);
});

test('a list without a name heading raises a question', async () => {
  const { previewBirds } = await openImporter();
  expect((await previewBirds('Hazel,Sussex\nDot,Marans')).status).toBe('question');
});

test.each(['2021', 'May 2024', 'Spring 2022'])(
  'hatch date %s is kept in the notes',
  async (cell) => {
    const { store, importBirds } = await openImporter();
    await importBirds(`Name,Born\nHazel,${cell}`);
    expect(store.listRecords('birds')).toMatchObject([
      { hatchDate: null, notes: `Hatched: ${cell}` },
    ]);
  },
);

test.each(['Name,Deceased\nHazel,No\nDot,Yes', 'Name,Date of death\nHazel,\nDot,2024-11-02'])(
  'death column %# marks a bird as deceased',
  async (content) => {
    const { store, importBirds } = await openImporter();
    await importBirds(content);
    expect(store.listRecords('birds').map((bird) => bird.status)).toEqual(['laying', 'deceased']);
  },
);

test('a column of species is recognised by its cells', async () => {
  const { store, importBirds } = await openImporter();
  await importBirds('Name,Type\nHazel,Chicken\nJemima,Duck');
  expect(store.listRecords('birds').map((bird) => bird.species)).toEqual(['chicken', 'duck']);
});
