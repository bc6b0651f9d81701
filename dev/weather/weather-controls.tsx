import type { ReactNode } from 'react';

import { useServices } from '@/services/services';
import { Field } from '@/ui/form/field';

import { DevFlagSwitch } from '../panel/dev-flag-switch';
import { sampleWeatherService } from './sample-weather-service';

export function WeatherControls(): ReactNode {
  const { weather } = useServices();
  if (weather !== sampleWeatherService) return null;
  return (
    <Field label="Simulated weather" hint="“Perth” has several matches and “Nowhere” has none.">
      <DevFlagSwitch flag="isWeatherOffline" label="Weather offline" />
    </Field>
  );
}
