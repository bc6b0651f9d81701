import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { WeatherError } from '@/services/weather';
import { updateSettings } from '@/store/commands/settings';

import { enterForeground } from '../support/app-state';
import { setClock } from '../support/clock';
import { pressButton, renderApp } from '../support/render-app';
import { advanceTimers, typeText } from './support/events';

const ATTRIBUTION = { label: 'Test provider', url: 'https://provider.invalid/' };

let weather;

function renderWithLocation(initialUrl: string, settings = {}) {
  return renderApp({
    initialUrl,
    services: { weather },
    seedStore: (store) => store.execute(updateSettings, { lat: 52.06, lon: -2.72, ...settings }),
  });
}

beforeEach(() => {
  setClock('2027-01-07T23:58');
  jest.mocked(AppState.addEventListener).mockClear();
  weather = {
    attribution: ATTRIBUTION,
    findLocations: jest.fn(),
    fetchDays: jest.fn(async (_coordinates, dates) =>
      dates.map((date) => ({ date, highC: 7.4, lowC: -0.3, conditions: 'Clouds' })),
    ),
  };
});

test.each([
  ['C', '7° / 0°C · Clouds · 8 h of daylight'],
  ['F', '45° / 31°F · Clouds · 8 h of daylight'],
])('Today shows the fetched weather in °%s', async (tempUnit, expectedText) => {
  await renderWithLocation('/', { tempUnit });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed fetch is retried on return to the foreground', async () => {
  weather.fetchDays.mockRejectedValueOnce(new WeatherError('offline'));
  await renderWithLocation('/');
  await enterForeground();
  expect(await screen.findByText(/Clouds/)).toBeOnTheScreen();
});

test('the new day is fetched at midnight', async () => {
  await renderWithLocation('/');
  await advanceTimers(120_000);
  const lastDates = weather.fetchDays.mock.calls.map(([, dates]) => dates.at(-1));
  expect(lastDates).toEqual(['2027-01-07', '2027-01-08']);
});

test('with weather disabled, a typed town is not looked up', async () => {
  await renderWithLocation('/location', { isWeatherEnabled: false });
  await typeText('Coordinates', 'Hereford');
  await pressButton('Save');
  expect(screen.getByText('Enter two numbers, such as 52.06, -2.72.')).toBeOnTheScreen();
  expect(weather.findLocations).not.toHaveBeenCalled();
});

test('a build without a weather service stores typed coordinates, rounded', async () => {
  const { store } = await renderApp({ initialUrl: '/settings' });
  await pressButton(/^Location/);
  await typeText('Coordinates', '52.056398, -2.715974');
  await pressButton('Save');
  expect(store.getSettings()).toMatchObject({
    locationQuery: '52.06° N, 2.72° W',
    lat: 52.06,
    lon: -2.72,
  });
});

test('the attribution opens the provider’s site', async () => {
  await renderWithLocation('/settings');
  fireEvent.press(screen.getByRole('link', { name: ATTRIBUTION.label }));
  expect(Linking.openURL).toHaveBeenCalledWith(ATTRIBUTION.url);
});

describe('weather that arrives while the editor is open', () => {
  async function openEditorDuringFetch() {
    let resolveFetch;
    weather.fetchDays.mockReturnValueOnce(new Promise((resolve) => (resolveFetch = resolve)));
    await renderWithLocation('/');
    await pressButton('Enter by hand');
    return () => act(async () => resolveFetch([{ date: '2027-01-07', highC: 7, lowC: 1 }]));
  }

  test('fills an untouched form', async () => {
    const finishFetch = await openEditorDuringFetch();
    await finishFetch();
    expect(screen.getByLabelText('High')).toHaveDisplayValue('7');
  });

  test('keeps typed text', async () => {
    const finishFetch = await openEditorDuringFetch();
    await typeText('High', '12');
    await finishFetch();
    expect(screen.getByLabelText('High')).toHaveDisplayValue('12');
  });
});
