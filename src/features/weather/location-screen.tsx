import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useServices } from '@/services/services';
import { useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/form/field';
import { Input } from '@/ui/form/input';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { CurrentLocationCard } from './current-location-card';
import { useLocationSearch } from './use-location-search';
import { formatCoordinates } from './weather-text';

const GEOCODING_TEXT = {
  label: 'Town or postcode',
  hint: 'For the weather and the hours of daylight. Coordinates work too, such as 52.06, -2.72.',
  submitLabel: 'Find',
};

const COORDINATES_TEXT = {
  label: 'Coordinates',
  hint: 'Latitude, then longitude, such as 52.06, -2.72. To see yours, press and hold your home in a maps app.',
  submitLabel: 'Save',
};

export function LocationScreen(): ReactNode {
  const { weather } = useServices();
  const { isWeatherEnabled, locationQuery } = useSettings();
  const geocoder = isWeatherEnabled ? weather : undefined;
  const { searchState, searchLocation, saveLocation } = useLocationSearch(geocoder);
  const [query, setQuery] = useState(locationQuery ?? '');
  const { label, hint, submitLabel } = geocoder ? GEOCODING_TEXT : COORDINATES_TEXT;
  const error = searchState.status === 'failed' ? searchState.message : undefined;
  const isPending = searchState.status === 'pending';
  const submitQuery = (): Promise<void> => searchLocation(query);

  return (
    <Screen
      title="Location"
      action={<Button label={submitLabel} isBusy={isPending} onPress={submitQuery} />}
    >
      {!geocoder && (
        <Notice
          title={weather ? 'Automatic weather is off' : 'This build has no weather look-up'}
          message="Towns can’t be looked up, but coordinates give you the hours of daylight. Nothing is sent."
        />
      )}
      <Field label={label} hint={hint} error={error}>
        <Input
          label={label}
          value={query}
          hasError={Boolean(error)}
          maxLength={MAX_LABEL_LENGTH}
          autoFocus={locationQuery === null}
          autoCapitalize="words"
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType={geocoder ? 'search' : 'done'}
          onChangeText={setQuery}
          onSubmitEditing={submitQuery}
        />
      </Field>
      {searchState.status === 'ambiguous' && (
        <Card title="Which one is yours?" aria-live="polite">
          {searchState.matches.map((match, index) => (
            <ListRow
              key={index}
              icon={MapPin}
              title={match.name}
              subtitle={formatCoordinates(match)}
              onPress={() => saveLocation(searchState.query, match)}
            />
          ))}
        </Card>
      )}
      <CurrentLocationCard />
    </Screen>
  );
}
