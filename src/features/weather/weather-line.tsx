import type { ReactNode } from 'react';
import type { DayKey } from '@/store/transaction';
// TODO: implement.
export function WeatherLine(_props: DayKey): ReactNode {
  return null;
}
