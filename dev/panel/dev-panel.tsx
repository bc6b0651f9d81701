import type { ReactNode } from 'react';

import { Card } from '@/ui/card';

import { NotificationControls } from '../notifications/notification-controls';
import { PurchaseControls } from '../purchases/purchase-controls';
import { SampleDataControls } from '../sample/sample-data-controls';
import { WeatherControls } from '../weather/weather-controls';

export function DevPanel(): ReactNode {
  return (
    <Card title="Dev panel" detail="Not in release builds">
      <SampleDataControls />
      <PurchaseControls />
      <WeatherControls />
      <NotificationControls />
    </Card>
  );
}
