import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDaylightHours } from '@/domain/daylight';
import { getCoordinates } from '@/domain/location';
import { useServices } from '@/services/services';
import { useDay, useSettings } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import {
  formatDegrees,
  formatHighAndLow,
  formatNumber,
  formatTemperature,
  joinDetails,
} from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';
import { SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useOpenScreen } from '../common/use-open-screen';
import { getConditionIcon } from './condition-icons';

export function WeatherLine({ flockId, date }: DayKey): ReactNode {
  const { weather } = useServices();
  const settings = useSettings();
  const day = useDay('weatherDays', flockId, date);
  const openScreen = useOpenScreen();
  const openEditor = (): void => openScreen(`/weather/${date}`);

  const coordinates = getCoordinates(settings);
  const daylight =
    coordinates &&
    `${formatNumber(getDaylightHours(date, coordinates.lat, coordinates.lon))} h of daylight`;

  if (!day) {
    return (
      <Row testID="weather-line" gap="md" justify="center" style={styles.line}>
        <Column style={styles.summary}>
          <Text variant="caption">No weather</Text>
          {daylight && <Text variant="small">{daylight}</Text>}
        </Column>
        <TextLink label="Enter by hand" onPress={openEditor} style={styles.action} />
      </Row>
    );
  }

  const high = formatDegrees(day.highC, settings.tempUnit);
  const low = formatTemperature(day.lowC, settings.tempUnit);
  const details = [day.conditions, daylight].filter(Boolean);
  return (
    <Touchable
      testID="weather-line"
      label={[`Edit weather: high ${high}`, `low ${low}`, ...details].join(', ')}
      onPress={openEditor}
      style={styles.line}
    >
      <Row justify="center">
        <Icon source={getConditionIcon(day.conditions)} color="textMuted" size={18} />
        <Text variant="caption">
          {joinDetails([formatHighAndLow(day, settings.tempUnit), ...details])}
        </Text>
      </Row>
      {weather && day.source === 'auto' && (
        <Text variant="small" align="center">
          {weather.attribution.label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's spacing, so the line is little taller than its text.
  line: { marginVertical: -SPACING.sm },
  summary: { flexShrink: 1 },
  action: { maxWidth: '50%' },
});
