import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { parseCoordinates, type NamedLocation } from '@/domain/location';
import { Refusal } from '@/domain/refusal';
import { getWeatherErrorReason, type WeatherService } from '@/services/weather';
import { updateSettings } from '@/store/commands/settings';

import { useRunCommand } from '../common/use-run-command';
import { formatCoordinates, WEATHER_ERROR_MESSAGES } from './weather-text';

const NO_MATCH_MESSAGE = 'No place matches that. Check the spelling, or try the nearest town.';

type SearchState =
  | { status: 'idle' | 'pending' }
  | { status: 'failed'; message: string }
  | { status: 'ambiguous'; query: string; matches: NamedLocation[] };

interface LocationSearch {
  searchState: SearchState;
  /** Saves the location if `query` has exactly one match. */
  searchLocation(query: string): Promise<void>;
  /** Stores `location`, then leaves the screen. */
  saveLocation(query: string, location: NamedLocation): Promise<void>;
}

/** Coordinates resolve without a request. Throws a `Refusal` or a `WeatherError`. */
async function resolveQuery(
  query: string,
  geocoder: WeatherService | undefined,
  signal: AbortSignal,
): Promise<NamedLocation[]> {
  const coordinates = parseCoordinates(query);
  if (coordinates) return [{ ...coordinates, name: formatCoordinates(coordinates) }];
  if (!geocoder) throw new Refusal('invalidInput', 'Enter two numbers, such as 52.06, -2.72.');
  if (query.trim() === '') throw new Refusal('invalidInput', 'Enter a town or postcode.');
  return geocoder.findLocations(query, signal);
}

function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return `${WEATHER_ERROR_MESSAGES[getWeatherErrorReason(error)]} Try again, or enter coordinates.`;
}

/** Without `geocoder`, only coordinates are accepted. */
export function useLocationSearch(geocoder: WeatherService | undefined): LocationSearch {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const [searchState, setSearchState] = useState<SearchState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  async function saveLocation(query: string, { name, lat, lon }: NamedLocation): Promise<void> {
    // Typed coordinates are stored only in their rounded form.
    const locationQuery = parseCoordinates(query) ? name : query;
    const changes = { locationQuery, locationName: name, lat, lon };
    const result = await runCommand(updateSettings, changes, `Location set to ${name}`);
    if (result.ok && navigation.isFocused()) navigation.goBack();
  }

  async function searchLocation(query: string): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    Keyboard.dismiss();
    setSearchState({ status: 'pending' });
    let nextState: SearchState = { status: 'idle' };
    try {
      const matches = await resolveQuery(query, geocoder, signal);
      if (!matches[0]) nextState = { status: 'failed', message: NO_MATCH_MESSAGE };
      else if (matches.length > 1) nextState = { status: 'ambiguous', query, matches };
      else await saveLocation(query, matches[0]);
    } catch (error) {
      if (!signal.aborted) nextState = { status: 'failed', message: describeError(error) };
    }
    controllerRef.current = null;
    setSearchState(nextState);
  }

  return { searchState, searchLocation, saveLocation };
}
