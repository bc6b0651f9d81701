import { getToday } from '@/domain/dates';
import { weatherDaySchema, type DailyWeather, type WeatherDay } from '@/domain/schemas/weather-day';
import { validateInput } from '@/domain/validation';
import { getWeatherRequest, isSameRequest, type WeatherRequest } from '@/domain/weather-request';
import type { WeatherErrorReason } from '@/services/weather';

import type { DeviceStateKey } from '../device-state';
import type { DayKey, Transaction } from '../transaction';
import { requireRecord } from './records';

export interface WeatherFetch {
  request: WeatherRequest;
  outcome: 'success' | WeatherErrorReason;
  /** Empty after a failure. */
  days: readonly DailyWeather[];
}

export const LAST_WEATHER_FETCH_STATE: DeviceStateKey<WeatherFetch | null> = {
  rowId: 'device/lastWeatherFetch',
  defaultValue: null,
};

export function saveManualWeather(transaction: Transaction, input: DayKey & DailyWeather): void {
  requireRecord(transaction, 'flocks', input.flockId);
  const day = validateInput(weatherDaySchema, { ...input, source: 'manual' }, getToday());
  transaction.putDays('weatherDays', [day]);
}

export function deleteWeatherDay(transaction: Transaction, key: DayKey): void {
  transaction.deleteDays('weatherDays', [key]);
}

function putAutomaticDays(
  transaction: Transaction,
  days: readonly DailyWeather[],
  canReplace: (storedDay: WeatherDay | undefined) => boolean,
): void {
  for (const { id: flockId } of transaction.listRecords('flocks')) {
    const flockDays = days
      .filter((day) => canReplace(transaction.getDay('weatherDays', flockId, day.date)))
      .map((day) => validateInput(weatherDaySchema, { ...day, flockId, source: 'auto' }, null));
    transaction.putDays('weatherDays', flockDays);
  }
}

/**
 * Stores the outcome, and the days for every flock, except over manual entries.
 * Does nothing if the location or date changed, or weather was disabled, since the request.
 */
export function recordWeatherFetch(transaction: Transaction, weatherFetch: WeatherFetch): void {
  const currentRequest = getWeatherRequest(transaction.getSettings(), getToday());
  if (!isSameRequest(weatherFetch.request, currentRequest)) return;
  putAutomaticDays(transaction, weatherFetch.days, (storedDay) => storedDay?.source !== 'manual');
  transaction.putDeviceState(LAST_WEATHER_FETCH_STATE, weatherFetch);
}

/** Stores `days` where a flock has no entry, as after it is added or restored from a backup. */
export function fillMissingWeather(transaction: Transaction, days: readonly DailyWeather[]): void {
  putAutomaticDays(transaction, days, (storedDay) => storedDay === undefined);
}
