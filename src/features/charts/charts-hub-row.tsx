import type { ReactNode } from 'react';

// TODO: implement.
export function ChartsHubRow(_props: { flockId: string }): ReactNode {
  return null;
}
