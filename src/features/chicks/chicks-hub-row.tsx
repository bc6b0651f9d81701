import type { ReactNode } from 'react';

// TODO: implement.
export function ChicksHubRow(_props: { flockId: string }): ReactNode {
  return null;
}
