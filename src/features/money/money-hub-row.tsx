import type { ReactNode } from 'react';

// TODO: implement.
export function MoneyHubRow(_props: { flockId: string }): ReactNode {
  return null;
}
