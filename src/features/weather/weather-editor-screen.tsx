import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { LocalDate } from '@/domain/dates';
import { pastDateSchema } from '@/domain/schemas/fields';
import type { Flock } from '@/domain/schemas/flock';
import { weatherDaySchema, type WeatherDay } from '@/domain/schemas/weather-day';
import { deleteWeatherDay, saveManualWeather } from '@/store/commands/weather';
import { useActiveFlock, useDay, useSettings, useStore } from '@/store/hooks';
import { SectionHeading } from '@/ui/card';
import { FormScreen } from '@/ui/form/form-screen';
import { createTemperatureCodec } from '@/ui/form/number-codecs';
import { NumberField } from '@/ui/form/number-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { formatDate } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { MissingRecordScreen } from '../common/missing-record-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { ConditionsField } from './conditions-field';
import { LocationPrompt } from './location-prompt';
import { WeatherAttribution } from './weather-attribution';

const DELETION_TEXT = {
  label: 'Delete weather',
  title: 'Delete this day’s weather?',
  message:
    'The day’s eggs stay. If it’s one of the last five days, automatic weather can fill it in again.',
  deletedMessage: 'Weather deleted',
};

function WeatherEditor({ activeFlock, date }: { activeFlock: Flock; date: LocalDate }): ReactNode {
  const store = useStore();
  const { tempUnit } = useSettings();
  // The editor keeps the flock that it opened with, even if another tab switches flocks.
  const [{ id: flockId, name: flockName }] = useState(activeFlock);
  const storedDay = useDay('weatherDays', flockId, date);
  const form = useSchemaForm<WeatherDay>(weatherDaySchema, {
    flockId,
    date,
    highC: storedDay?.highC,
    lowC: storedDay?.lowC,
    conditions: storedDay?.conditions ?? '',
    source: 'manual',
  });
  const { isDirty } = form.formState;

  // Weather that is fetched while the editor is open fills the form only if nothing has been typed.
  const showStoredDay = useEffectEvent((day: WeatherDay) => {
    if (!isDirty) form.reset(day);
  });
  useEffect(() => {
    if (storedDay) showStoredDay(storedDay);
  }, [storedDay]);

  const temperatureProps = {
    control: form.control,
    codec: createTemperatureCodec(tempUnit),
    unit: `°${tempUnit}`,
  };

  return (
    <FormScreen
      title="Weather"
      form={form}
      onSave={(day) => store.execute(saveManualWeather, day)}
      savedMessage="Weather saved"
      deletion={
        storedDay && {
          ...DELETION_TEXT,
          onDelete: () => store.execute(deleteWeatherDay, storedDay),
        }
      }
    >
      <Column gap="xs">
        <SectionHeading>{formatDate(date, 'full')}</SectionHeading>
        <Text variant="caption">{flockName}</Text>
      </Column>
      <Row gap="xl" align="flex-start">
        <Column fill>
          <NumberField {...temperatureProps} name="highC" label="High" />
        </Column>
        <Column fill>
          <NumberField {...temperatureProps} name="lowC" label="Low" />
        </Column>
      </Row>
      <ConditionsField control={form.control} />
      <Text variant="caption">Automatic weather never replaces your entry.</Text>
      {storedDay?.source === 'auto' && <WeatherAttribution />}
      <LocationPrompt />
    </FormScreen>
  );
}

export function WeatherEditorScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const activeFlock = useActiveFlock();
  const today = useToday();
  if (!pastDateSchema.isValidSync(date, { context: { today } })) return <MissingRecordScreen />;
  if (!activeFlock) return <NoFlockScreen title="Weather" />;
  return <WeatherEditor key={date} activeFlock={activeFlock} date={date} />;
}
