import { addBird } from '@/store/commands/birds';

import { getCreditsByName, importIntoEmptyStore, openImporter } from '../../../support/import';
import { createLog } from '../../../support/spreadsheets';

test.each([
  ['Weight (g),Eggs', '120,2 / 61,1 / 180,3'],
  ['High,Low,Eggs,Weather', '12,1,2,Sun / 9,0,1,Rain / 11,2,3,Sun'],
  ['Eggs sold,Broken eggs,Eggs collected', '6,0,2 / 0,1,1 / 0,0,3'],
  ['EggsTotal,EggsBroken,EggsSold,Mortality,FeedConsumedKg', '2,0,0,0,1 / 1,1,0,0,1 / 3,0,6,1,1'],
  ['# of hens,# of eggs,Eggs per hen,Lay %', '4,2,1,50 / 4,1,0,25 / 4,3,1,75'],
  ['Hens laying,Eggs per day', '3,2 / 3,1 / 3,3'],
  ['Eggs,Total', '2,2 / 1,3 / 3,6'],
  ['Total eggs,Today', '102,2 / 103,1 / 106,3'],
  ['Daily total,Running total,Weekly total', '2,2, / 1,3, / 3,6,6'],
  ['day,quantity,cumulative', '1,2,2 / 2,1,3 / 3,3,6'],
  ['Day,Eggs,Notes', 'Thu,2,x / Fri,1, / Sat,3,total chaos'],
  ['AM,PM', '1,1 / ,1 / 2,1'],
  ['Eggs (a.m.),Eggs (p.m.),Total', '1,1,2 / 0,1,1 / 2,1,3'],
  ['Morning,Evening,Total', '1,1,2 / 0,1,3 / 2,1,6'],
  ['1st collection,2nd collection', '1,1 / 0,1 / 2,1'],
  ['Brown,White,Blue', '1,1,0 / 0,0,1 / 1,1,1'],
  ['Chicken eggs,Duck eggs', '1,1 / 1,0 / 2,1'],
  ['Eggs,Fox seen', '2,0 / 1,1 / 3,0'],
  ['Eggs,Fed,Watered,Locked up', '2,x,x,x / 1,x,x,x / 3,x,x,x'],
  ['Eggs,Collected by', '2,Ann / 1,Bob / 3,Ann'],
  ['Eggs,Who', '2,Mum / 1,Dad / 3,Mum'],
  ['Eggs,,,', '2,,Total,6 / 1,,Average,2 / 3,,,'],
  ['How many eggs did you get?', '2 / 1 / 3'],
  ['Eggs', '2 eggs / 1.0 / 2+1'],
  ['Hens,Eggs', '6 hens,２ / 6 hens,1E+00 / 5 hens,3'],
  ['Eggs,Egg size,Egg colour', '2,3,Brown / 1,2,Blue / 3,3,Brown'],
  ['Sunny,Cloudy,Rainy,Eggs', '1,,,2 / ,1,,1 / ,,1,3'],
  ['Chickens,Eggs', 'all well,2 / all well,1 / Hazel limping,3'],
  ['AM,PM,Total', '1,1, / 0,1, / 2,1,6'],
  ['Count,Total eggs', '2,6 / 1, / 3,'],
  ['Tally', '|| / | / |||'],
  ['Gallinas,Huevos,Huevos rotos', '3,2,0 / 3,1,1 / 3,3,0'],
  ['Aantal kippen,Aantal eieren', '3,2 / 3,1 / 3,3'],
  ['Durée (jours),Nombre d’œufs,Poids des œufs', '1,2,"60, 61" / 1,1,62 / 1,3,"58,60,61"'],
  ['Температура,Яйца', '5,2 / 7,1 / 4,3'],
])('finds the count, and no hen, under %s', async (headings, rows) => {
  expect(await importIntoEmptyStore(createLog(headings, rows))).toEqual({
    days: { '2025-03-13': 2, '2025-03-14': 1, '2025-03-15': 3 },
    credits: {},
    refusedLines: [],
  });
});

test.each([
  ['Hazel,Dot', '1,1 / 0,1 / 1,1'],
  ['Hazel,Dot,Temp,Feed,Broken,Notes', '1,1,2,1,0, / ,1,1,1,1,cold / 1,1,0,1,0,'],
  ['Hazel,Dot,Eggs', 'x,X,2 / ,x,1 / x,x,2'],
  ['Hazel,Dot,Total', '1,1,2 / 0,1,3 / 1,1,5'],
  ['Hazel,Dot,Yhteensä', '1,1,2 / 0,1,1 / 1,1,2'],
  ['Hazel,Dot,Weekday', '✓,✓,Thu / x,✓,Fri / ✓,✔️,Sat'],
  ['Hazel,Dot,Week', 'TRUE,TRUE,1 / FALSE,TRUE,1 / yes,Y,1'],
  ['Hazel’s eggs,Dot’s eggs', '1,1 / -,1 / 🥚,1'],
  ['Hazel,Dot,Hens', '1,1, / broody,1, / 1,1,'],
  ['Hen,Egg size,Nest box', 'Hazel & Dot,L,1 / Dot,M,3 / Hazel & Dot,L,2'],
  ['Hazel,Dot,Total', '1,1, / 0,1, / 1,1,5'],
  ['Hazel,Dot,Goats,Total', '1,1,1,2 / 0,1,0,1 / 1,1,1,2'],
  ['Hazel,Dot,Heat lamp', '1,1,1 / 0,1,0 / 1,1,1'],
  ['Hen', 'Hazel/Dot / Dot / Dot/Hazel'],
  ['Hen,Weight', 'Hazel & Dot,61 / Dot,58 / "Dot, Hazel",60'],
  ['Eggs,Laid by', '2,Hazel and Dot / 1,Dot / 2,Hazel + Dot'],
])('credits the hens under %s', async (headings, rows) => {
  expect(await importIntoEmptyStore(createLog(headings, rows))).toEqual({
    days: { '2025-03-13': 2, '2025-03-14': 1, '2025-03-15': 2 },
    credits: { Hazel: 2, Dot: 3 },
    refusedLines: [],
  });
});

test.each([
  ['Betty White', 'Doris Day'],
  ['Egg Sheeran', 'Chicken Little'],
  ['April', 'June'],
  ['Hen 1', 'Hen 2'],
  ['constructor', '__proto__'],
  ['小花', 'Ряба'],
])('%s and %s are hens', async (firstName, secondName) => {
  const { credits } = await importIntoEmptyStore(
    createLog(`${firstName},${secondName}`, '1,1 / 0,1'),
  );
  expect(Object.entries(credits)).toEqual([
    [firstName, 1],
    [secondName, 2],
  ]);
});

test.each([
  ['Front,Back', '4,7 / 5,3 / 3,6'],
  ['Eggs laid,Eggs found', '4,3 / 5,5 / 3,2'],
  ['Eggs sold', '6 / 12 / 6'],
  ['Running total', '2 / 3 / 6'],
  ['Total', '2 / 5 / 9 / 12 / 16'],
  ['Hazel,Dot,Total', '1,1,2 / 1,0,3 / 1,1,4 / 0,1,6'],
  ['AM,PM,Goats', '1,1,1 / 2,1,0 / 1,0,1'],
  ['Collected,Sold,Total', '3,0,3 / 4,0,7 / 5,6,6 / 2,6,2'],
  ['Egg', '61 / 58 / 60'],
  ['Number,Hen', '1,Hazel / 2,Dot / 3,Dot'],
  ['Hazel,Dot,Total', '58,61,119 / ,60,60 / 57,62,119'],
  ['Weight', '61 / 58 / 60'],
  ['Hazel', '1 / 0 / 1'],
  ['Hen,Egg', 'Hazel,61 / Dot,58 / Dot,60'],
  ['Hazel,Dot', '61,58 / 60,57 / 63,'],
  ['Chickens,Ducks', '4,1 / 3,2 / 4,1'],
  ['Item,Quantity,Price', 'Pellets,2,14 / Straw,1,5 / Grit,1,3'],
])('asks for the count column under %s', async (headings, rows) => {
  const { previewEggs } = await openImporter();
  expect((await previewEggs(createLog(headings, rows))).status).toBe('question');
});

test('chosen roles replace the detected ones', async () => {
  const content = createLog('Front,Back', '4,7 / 5,3');
  const { previewEggs } = await openImporter();
  const [{ key }] = (await previewEggs(content)).log.mappings;
  const { days } = await importIntoEmptyStore(content, {
    rolesByTableKey: { [key]: ['date', 'ignored', 'total'] },
  });
  expect(days).toEqual({ '2025-03-13': 7, '2025-03-14': 3 });
});

test('a heading that names a stored bird credits it, even if the name is a colour', async () => {
  const { store, flockId, importEggs } = await openImporter();
  await store.execute(addBird, { flockId, name: 'Blue' });
  await importEggs(createLog('Blue', '1 / 0 / 1'));
  expect(getCreditsByName(store)).toEqual({ Blue: 2 });
});

test('a colour among hens’ names is a hen', async () => {
  const { credits } = await importIntoEmptyStore(
    createLog('Hazel,Olive,Dot', '1,1,0 / 0,1,1 / 1,0,1'),
  );
  expect(credits).toEqual({ Hazel: 2, Olive: 2, Dot: 2 });
});

test('a name with an ampersand is one hen if its parts occur nowhere else', async () => {
  const { credits } = await importIntoEmptyStore(
    createLog('Hen', 'Salt & Pepper / Dot / Salt & Pepper'),
  );
  expect(credits).toEqual({ 'Salt & Pepper': 2, Dot: 1 });
});

test('a hen with several days’ eggs in one cell is credited if the total agrees', async () => {
  const { credits } = await importIntoEmptyStore(createLog('Hazel,Dot,Total', '4,1,5 / 1,1,2'));
  expect(credits).toEqual({ Hazel: 5, Dot: 2 });
});
