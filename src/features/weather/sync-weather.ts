import { getToday, type LocalDate } from '@/domain/dates';
import {
  getWeatherRequest,
  isSameRequest,
  listRequestDates,
  type WeatherRequest,
} from '@/domain/weather-request';
import { getWeatherErrorReason, type WeatherService } from '@/services/weather';
import {
  fillMissingWeather,
  LAST_WEATHER_FETCH_STATE,
  recordWeatherFetch,
  type WeatherFetch,
} from '@/store/commands/weather';
import type { FlockStore } from '@/store/open-store';

interface PendingFetch {
  request: WeatherRequest;
  controller: AbortController;
}

const pendingFetches = new WeakMap<FlockStore, PendingFetch>();

/** Lists the dates of `request` on which at least one flock has no manual entry. */
function listDatesToFetch(store: FlockStore, request: WeatherRequest): LocalDate[] {
  const flocks = store.listRecords('flocks');
  return listRequestDates(request).filter((date) =>
    flocks.some((flock) => store.getDay('weatherDays', flock.id, date)?.source !== 'manual'),
  );
}

async function fetchWeather(
  weather: WeatherService,
  request: WeatherRequest,
  dates: readonly LocalDate[],
  signal: AbortSignal,
): Promise<WeatherFetch> {
  try {
    return { request, outcome: 'success', days: await weather.fetchDays(request, dates, signal) };
  } catch (error) {
    return { request, outcome: getWeatherErrorReason(error), days: [] };
  }
}

/**
 * Fetches the last five days, unless today's fetch for this location has succeeded or is pending.
 * Aborts a pending fetch that the settings no longer call for. A failure is stored, not thrown.
 */
export async function syncWeather(store: FlockStore, weather: WeatherService): Promise<void> {
  const request = getWeatherRequest(store.getSettings(), getToday());
  const previousFetch = pendingFetches.get(store);
  if (previousFetch && isSameRequest(previousFetch.request, request)) return;
  previousFetch?.controller.abort();
  pendingFetches.delete(store);
  if (!request) return;

  const lastFetch = store.getDeviceState(LAST_WEATHER_FETCH_STATE);
  if (lastFetch?.outcome === 'success' && isSameRequest(request, lastFetch.request)) {
    await store.execute(fillMissingWeather, lastFetch.days);
    return;
  }

  const dates = listDatesToFetch(store, request);
  if (dates.length === 0) return;
  const controller = new AbortController();
  pendingFetches.set(store, { request, controller });
  const weatherFetch = await fetchWeather(weather, request, dates, controller.signal);
  if (controller.signal.aborted) return;
  pendingFetches.delete(store);

  const result = await store.execute(recordWeatherFetch, weatherFetch);
  if (!result.ok) {
    await store.execute(recordWeatherFetch, { request, outcome: 'invalidResponse', days: [] });
  }
}
