import { API_KEY, sendJson, startOpenWeatherServer } from '../../../support/openweather-server';

const DENVER = { lat: 39.74, lon: -104.98 };
const AUGUST_9_UTC_MIDNIGHT = 1786233600;
const HOUR = 3600;
const DAY = 24 * HOUR;
const ZONES = [
  ['Honolulu', -10],
  ['Denver', -6],
  ['Sydney', 10],
  ['Auckland', 12],
  ['Kiritimati', 14],
] as const;

function createEntry(overrides = {}) {
  const temp = { min: 9.8, max: 19.4 };
  return { dt: AUGUST_9_UTC_MIDNIGHT, temp, weather: [{ main: 'Clouds' }], ...overrides };
}

function createLocalNoonEntry(offsetHours: number) {
  return createEntry({ dt: AUGUST_9_UTC_MIDNIGHT + (12 - offsetHours) * HOUR });
}

const EXPECTED_DAY = { date: '2026-08-09', highC: 19.4, lowC: 9.8, conditions: 'Clouds' };

describe('One Call 4.0', () => {
  async function fetchTimeline(body: object, dates = ['2026-08-09']) {
    const { service, requests } = await startOpenWeatherServer((response) =>
      sendJson(response, { timezone_offset: -6 * HOUR, ...body }),
    );
    const days = await service.fetchDays(DENVER, dates, new AbortController().signal);
    return { days, requests };
  }

  test('one metric request starts a day before the first date', async () => {
    const body = { data: [createEntry()], next: '/next-page' };
    const { requests } = await fetchTimeline(body, ['2026-08-05', '2026-08-09']);
    expect(requests).toEqual([
      {
        path: '/data/4.0/onecall/timeline/1day',
        lat: '39.74',
        lon: '-104.98',
        start: String(AUGUST_9_UTC_MIDNIGHT - 5 * DAY),
        cnt: '10',
        units: 'metric',
        appid: API_KEY,
      },
    ]);
  });

  test.each(ZONES)('a dt at UTC midnight is that date in %s', async (_city, offsetHours) => {
    const body = { timezone_offset: offsetHours * HOUR, data: [createEntry()] };
    expect((await fetchTimeline(body)).days).toEqual([EXPECTED_DAY]);
  });

  test.each(ZONES)('a dt at local noon is the local date in %s', async (_city, offsetHours) => {
    const body = { timezone_offset: offsetHours * HOUR, data: [createLocalNoonEntry(offsetHours)] };
    expect((await fetchTimeline(body)).days).toEqual([EXPECTED_DAY]);
  });

  test('days that were not requested are omitted', async () => {
    const data = [-DAY, 0, DAY].map((delta) => createEntry({ dt: AUGUST_9_UTC_MIDNIGHT + delta }));
    expect((await fetchTimeline({ data })).days).toEqual([EXPECTED_DAY]);
  });

  test.each([
    [{ weather: null, clouds: 10 }, 'Clear'],
    [{ weather: null, clouds: 11, rain: 0 }, 'Clouds'],
    [{ weather: [], clouds: 90, rain: 2.4 }, 'Rain'],
    [{ weather: null, clouds: 90, rain: 1, snow: 3 }, 'Snow'],
    [{ weather: null, clouds: null }, ''],
  ])('the entry %j has the conditions "%s"', async (overrides, expectedConditions) => {
    const { days } = await fetchTimeline({ data: [createEntry(overrides)] });
    expect(days).toEqual([{ ...EXPECTED_DAY, conditions: expectedConditions }]);
  });
});

describe('One Call 3.0', () => {
  async function fetchDates(dates: string[], { offsetHours = -6, summary = {} } = {}) {
    const { service, requests } = await startOpenWeatherServer(
      (response, { searchParams }) =>
        sendJson(
          response,
          searchParams.has('date')
            ? { date: searchParams.get('date'), temperature: { min: 3, max: 8 }, ...summary }
            : { timezone_offset: offsetHours * HOUR, daily: [createLocalNoonEntry(offsetHours)] },
        ),
      { apiVersion: '3.0' },
    );
    const days = await service.fetchDays(DENVER, dates, new AbortController().signal);
    return { days, requests };
  }

  test('today comes from the forecast and each past date from a summary', async () => {
    const { requests } = await fetchDates(['2026-08-07', '2026-08-09']);
    const parameters = { lat: '39.74', lon: '-104.98', units: 'metric', appid: API_KEY };
    expect(requests).toMatchObject([
      { ...parameters, path: '/data/3.0/onecall' },
      { ...parameters, path: '/data/3.0/onecall/day_summary', date: '2026-08-07' },
    ]);
  });

  test.each(ZONES)('a forecast has the local date in %s', async (_city, offsetHours) => {
    expect((await fetchDates(['2026-08-09'], { offsetHours })).days).toEqual([EXPECTED_DAY]);
  });

  test.each([
    [{ precipitation: { total: 0 }, cloud_cover: { afternoon: 5 } }, 'Clear'],
    [{ precipitation: { total: 0.9 }, cloud_cover: { afternoon: 75 } }, 'Clouds'],
    [{ precipitation: { total: 1 }, cloud_cover: { afternoon: 75 } }, 'Rain'],
    [{ precipitation: { total: 6 }, temperature: { min: -7, max: -1 } }, 'Snow'],
    [{ precipitation: null }, ''],
  ])('the summary %j has the conditions "%s"', async (summary, expectedConditions) => {
    const { days } = await fetchDates(['2026-08-08'], { summary });
    expect(days).toMatchObject([{ date: '2026-08-08', conditions: expectedConditions }]);
  });

  test('a summary without temperatures fails the whole fetch', async () => {
    const summary = { temperature: {} };
    await expect(fetchDates(['2026-08-08', '2026-08-09'], { summary })).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });
});
