import type { ReactNode } from 'react';
import type { Bird } from '@/domain/schemas/bird';
// TODO: implement.
export function BirdLayingCard(_props: { bird: Bird }): ReactNode {
  return null;
}
