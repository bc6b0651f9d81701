import { array, number, object, string, type InferType } from 'yup';

import type { NamedLocation } from '@/domain/location';

import { listZipParameters } from './postcodes';
import type { RequestJson } from './request-json';

const MAX_MATCH_COUNT = 5;
const UK_SUFFIX = /,\s*UK$/i;
const TOWN_WITH_CODE = /^[^,]+,\s*[A-Z]{2}$/i;

const matchSchema = object({
  name: string().required(),
  state: string().nullable(),
  country: string().nullable(),
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
});
const zipResponseSchema = matchSchema.nullable();
const directResponseSchema = array(matchSchema).nullable();

function toNamedLocation({
  name,
  state,
  country,
  lat,
  lon,
}: InferType<typeof matchSchema>): NamedLocation {
  return { name: [name, state, country].filter(Boolean).join(', '), lat, lon };
}

/** The geocoder reads the "OR" of "Portland, OR" as a state only if a country follows it. */
function listTownQueries(query: string): string[] {
  return TOWN_WITH_CODE.test(query) ? [query, `${query},US`] : [query];
}

export async function findLocations(
  requestJson: RequestJson,
  typedQuery: string,
  regionCode: string | null,
): Promise<NamedLocation[]> {
  // The geocoder takes ISO 3166 country codes.
  const query = typedQuery.trim().replace(UK_SUFFIX, ',GB');

  for (const zip of listZipParameters(query, regionCode)) {
    const match = await requestJson('/geo/1.0/zip', { zip }, zipResponseSchema);
    if (match) return [toNamedLocation(match)];
  }
  for (const townQuery of listTownQueries(query)) {
    const parameters = { q: townQuery, limit: MAX_MATCH_COUNT };
    const matches = await requestJson('/geo/1.0/direct', parameters, directResponseSchema);
    if (matches?.length) return matches.map(toNamedLocation);
  }
  return [];
}
