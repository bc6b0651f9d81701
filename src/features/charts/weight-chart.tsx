import type { ReactNode } from 'react';
import type { Bird } from '@/domain/schemas/bird';
// TODO: implement.
export function WeightChart(_props: { bird: Bird }): ReactNode {
  return null;
}
