import { inspect } from 'node:util';

import { API_KEY, sendJson, startOpenWeatherServer } from '../../../support/openweather-server';

const ENTRY = { dt: 1786233600, temp: { min: 9.8, max: 19.4 } };

async function getFetchError(handleRequest, apiVersion: '3.0' | '4.0' = '4.0') {
  const { service } = await startOpenWeatherServer(handleRequest, { apiVersion });
  return service
    .fetchDays({ lat: 1, lon: 2 }, ['2026-08-09'], new AbortController().signal)
    .catch((error) => error);
}

describe.each(['3.0', '4.0'] as const)('One Call %s', (apiVersion) => {
  test.each([
    [401, 'unauthorized'],
    [404, 'invalidResponse'],
    [429, 'rateLimited'],
    [503, 'serverError'],
  ])('status %d fails with the reason "%s"', async (status, expectedReason) => {
    const body = { cod: status, message: 'Error' };
    const error = await getFetchError((response) => sendJson(response, body, status), apiVersion);
    expect(error.reason).toBe(expectedReason);
  });

  test('a dropped connection fails with the reason "offline"', async () => {
    const error = await getFetchError((response) => response.destroy(), apiVersion);
    expect(error.reason).toBe('offline');
  });
});

describe('timeout', () => {
  // Fake timers do not control `AbortSignal.timeout`, so the tests abort its signal themselves.
  let timeoutController: AbortController;

  beforeEach(() => {
    timeoutController = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a request without a response times out after 8 seconds', async () => {
    const error = await getFetchError(() => timeoutController.abort());
    expect(AbortSignal.timeout).toHaveBeenCalledWith(8_000);
    expect(error.reason).toBe('timeout');
  });

  test('a response whose body never ends times out', async () => {
    const error = await getFetchError((response) =>
      response.write('{"data":', () => timeoutController.abort()),
    );
    expect(error.reason).toBe('timeout');
  });
});

test.each([
  ['an error body', { cod: 400, message: 'Bad request' }],
  ['an array', [ENTRY]],
  ['no offset', { data: [ENTRY] }],
  ['no days', { timezone_offset: 0, data: [] }],
  ['a null temperature', { timezone_offset: 0, data: [{ ...ENTRY, temp: { min: null, max: 4 } }] }],
  ['a text temperature', { timezone_offset: 0, data: [{ ...ENTRY, temp: { min: '0', max: 4 } }] }],
  ['a single temperature', { timezone_offset: 0, data: [{ ...ENTRY, temp: 12 }] }],
])('a 200 response with %s is invalid', async (_name, body) => {
  const error = await getFetchError((response) => sendJson(response, body));
  expect(error.reason).toBe('invalidResponse');
});

test('the HTML page of a captive portal is invalid', async () => {
  const error = await getFetchError((response) => response.end('<html>Sign in</html>'));
  expect(error.reason).toBe('invalidResponse');
});

test.each([200, 401])('the error omits an API key that a %d response echoes', async (status) => {
  const body = { timezone_offset: API_KEY, message: `Invalid key ${API_KEY}` };
  const error = await getFetchError((response) => sendJson(response, body, status));
  expect(error.name).toBe('WeatherError');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
});
