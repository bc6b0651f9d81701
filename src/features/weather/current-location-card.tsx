import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { updateSettings } from '@/store/commands/settings';
import { useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { useRunCommand } from '../common/use-run-command';
import { describeLocation } from './weather-text';

const NO_LOCATION = { locationQuery: null, locationName: null, lat: null, lon: null };

export function CurrentLocationCard(): ReactNode {
  const location = describeLocation(useSettings());
  const runCommand = useRunCommand();
  if (!location) return null;
  return (
    <Card title="Set to">
      <Text>{location}</Text>
      <Button
        label="Remove location"
        variant="destructive"
        icon={Trash}
        onPress={() => runCommand(updateSettings, NO_LOCATION, 'Location removed')}
      />
    </Card>
  );
}
