import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { getCoordinates } from '@/domain/location';
import { useServices } from '@/services/services';
import { useSettings } from '@/store/hooks';
import { ListCard } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';

/** Shown while a location is all that automatic weather lacks. */
export function LocationPrompt(): ReactNode {
  const { weather } = useServices();
  const settings = useSettings();
  const openScreen = useOpenScreen();
  if (!weather || !settings.isWeatherEnabled || getCoordinates(settings)) return null;
  return (
    <ListCard
      icon={MapPin}
      title="Let it fill in by itself"
      subtitle="Enter your town or postcode once"
      onPress={() => openScreen('/location')}
    />
  );
}
