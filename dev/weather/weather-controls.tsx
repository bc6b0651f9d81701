import type { ReactNode } from 'react';

// TODO: implement.
export function WeatherControls(): ReactNode {
  return null;
}
