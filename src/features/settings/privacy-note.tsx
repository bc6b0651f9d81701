import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function PrivacyNote(): ReactNode {
  return (
    <Card title="Privacy">
      <Text variant="caption">
        Your records stay on this device, and there is no account. The app sends nothing but your
        location for the weather look-up, and nothing at all with automatic weather off.
      </Text>
      <Text variant="caption">
        If your phone’s own system backup is on, it includes your records.
      </Text>
    </Card>
  );
}
