import { getToday, type LocalDate } from '@/domain/dates';
import {
  getWeatherRequest,
  isSameRequest,
  listRequestDates,
  type WeatherRequest,
} from '@/domain/weather-request';
import { getWeatherErrorReason, WeatherError, type WeatherService } from '@/services/weather';
import {
  fillMissingWeather,
  LAST_WEATHER_FETCH_STATE,
  recordWeatherFetch,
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

async function fetchAndRecord(
  store: FlockStore,
  weather: WeatherService,
  { request, controller: { signal } }: PendingFetch,
): Promise<void> {
  const dates = listDatesToFetch(store, request);
  if (dates.length === 0) return;
  try {
    const days = await weather.fetchDays(request, dates, signal);
    const result = await store.execute(recordWeatherFetch, { request, outcome: 'success', days });
    if (!result.ok) throw new WeatherError('invalidResponse');
  } catch (error) {
    if (signal.aborted) return;
    const outcome = getWeatherErrorReason(error);
    await store.execute(recordWeatherFetch, { request, outcome, days: [] });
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

  const pendingFetch = { request, controller: new AbortController() };
  pendingFetches.set(store, pendingFetch);
  await fetchAndRecord(store, weather, pendingFetch);
  if (pendingFetches.get(store) === pendingFetch) pendingFetches.delete(store);
}
