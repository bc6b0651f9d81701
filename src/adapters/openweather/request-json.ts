import type { Schema } from 'yup';

import { WeatherError, type WeatherErrorReason } from '@/services/weather';

const TIMEOUT_MS = 8_000;
const NOT_FOUND_STATUS = 404;
const REASONS_BY_STATUS: Record<number, WeatherErrorReason> = {
  401: 'unauthorized',
  429: 'rateLimited',
};

export interface ApiAccess {
  baseUrl: string;
  apiKey: string;
}

/** Sends a GET request and validates its body without coercion. The body of a 404 counts as null. */
export type RequestJson = <Body>(
  path: string,
  parameters: Record<string, string | number>,
  schema: Schema<Body>,
) => Promise<Body>;

async function fetchText(url: URL, signal: AbortSignal): Promise<string | null> {
  const response = await fetch(url.toString(), { signal });
  if (response.status === NOT_FOUND_STATUS) return null;
  if (!response.ok) throw new WeatherError(REASONS_BY_STATUS[response.status] ?? 'serverError');
  return response.text();
}

async function fetchTextWithTimeout(url: URL, signal: AbortSignal): Promise<string | null> {
  const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
  // On Android, Expo's `response.text()` never settles if the body is interrupted or aborted.
  const timeout = new Promise<never>((_resolve, reject) =>
    timeoutSignal.addEventListener('abort', () => reject(new WeatherError('timeout'))),
  );
  try {
    return await Promise.race([timeout, fetchText(url, AbortSignal.any([signal, timeoutSignal]))]);
  } catch (error) {
    throw error instanceof WeatherError ? error : new WeatherError('offline');
  }
}

export function createJsonRequester(
  { baseUrl, apiKey }: ApiAccess,
  signal: AbortSignal,
): RequestJson {
  return async function requestJson(path, parameters, schema) {
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries({ ...parameters, appid: apiKey })) {
      url.searchParams.set(name, String(value));
    }
    const text = await fetchTextWithTimeout(url, signal);
    try {
      return schema.validateSync(text === null ? null : JSON.parse(text), { strict: true });
    } catch {
      throw new WeatherError('invalidResponse');
    }
  };
}
