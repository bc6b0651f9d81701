import { listZipParameters } from '@/adapters/openweather/postcodes';

import { API_KEY, sendJson, startOpenWeatherServer } from '../../../support/openweather-server';

const NOT_FOUND = { cod: '404', message: 'not found' };
const HEREFORD = { name: 'Hereford', lat: 52.06, lon: -2.72, country: 'GB' };

/** `bodies` maps a `zip` or `q` parameter to its response. Any other value gets a 404. */
async function findLocations(query: string, bodies: Record<string, unknown>) {
  const { service, requests } = await startOpenWeatherServer((response, { searchParams }) => {
    const body = bodies[searchParams.get('zip') ?? searchParams.get('q')];
    sendJson(response, body ?? NOT_FOUND, body ? 200 : 404);
  });
  const locations = await service.findLocations(query, new AbortController().signal);
  return { locations, requests };
}

test('each match for a town is named with its state and country', async () => {
  const texasMatch = { name: 'Hereford', state: 'Texas', lat: 34.82, lon: -102.4, country: 'US' };
  const { locations } = await findLocations(' Hereford ', { Hereford: [HEREFORD, texasMatch] });
  expect(locations).toEqual([
    { name: 'Hereford, GB', lat: 52.06, lon: -2.72 },
    { name: 'Hereford, Texas, US', lat: 34.82, lon: -102.4 },
  ]);
});

test('URL syntax in a query stays text', async () => {
  const query = 'Saint-Étienne & Co #?limit=x+y';
  const { requests } = await findLocations(query, {});
  expect(requests).toEqual([{ path: '/geo/1.0/direct', q: query, limit: '5', appid: API_KEY }]);
});

test.each([
  ['an empty array', { Nowhere: [] }],
  ['a 404', {}],
])('%s means no match', async (_name, bodies) => {
  expect((await findLocations('Nowhere', bodies)).locations).toEqual([]);
});

test('a postcode that matches in full takes one request', async () => {
  const { requests } = await findLocations('hr1 2ab', { 'HR1 2AB,GB': HEREFORD });
  expect(requests).toEqual([{ path: '/geo/1.0/zip', zip: 'HR1 2AB,GB', appid: API_KEY }]);
});

test('a postcode that does not match in full is retried by its first part', async () => {
  const { locations } = await findLocations('HR1 2AB', { 'HR1,GB': HEREFORD });
  expect(locations).toEqual([{ name: 'Hereford, GB', lat: 52.06, lon: -2.72 }]);
});

test.each([
  ['29 Palms', '29 Palms'],
  ['Hereford, UK', 'Hereford,GB'],
  ['Hereford, TX', 'Hereford, TX,US'],
])('"%s" is found as the town "%s"', async (query, expectedTownQuery) => {
  const { locations } = await findLocations(query, { [expectedTownQuery]: [HEREFORD] });
  expect(locations).toHaveLength(1);
});

test('a match without coordinates is an invalid response', async () => {
  const bodies = { Hereford: [{ name: 'Hereford' }] };
  await expect(findLocations('Hereford', bodies)).rejects.toMatchObject({
    reason: 'invalidResponse',
  });
});

test('no further request is sent after the signal aborts', async () => {
  const controller = new AbortController();
  const { service, requests } = await startOpenWeatherServer((response) => {
    sendJson(response, NOT_FOUND, 404);
    controller.abort();
  });
  await Promise.allSettled([service.findLocations('HR1 2AB', controller.signal)]);
  expect(requests).toHaveLength(1);
});

test.each([
  ['sw1a1aa', 'US', ['SW1A 1AA,GB', 'SW1A,GB']],
  ['M11AE', 'GB', ['M1 1AE,GB', 'M1,GB']],
  ['K1A 0B1', 'US', ['K1A 0B1,CA', 'K1A,CA']],
  ['90210-1234', null, ['90210-1234,US', '90210,US']],
  ['2000', 'AU', ['2000,AU']],
  ['75001, fr', 'GB', ['75001,FR']],
  ['2000', null, []],
  ['Perth', 'AU', []],
])('"%s" in region %s gives the zip parameters %j', (query, regionCode, expected) => {
  expect(listZipParameters(query, regionCode)).toEqual(expected);
});
