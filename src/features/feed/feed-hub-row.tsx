import type { ReactNode } from 'react';

// TODO: implement.
export function FeedHubRow(_props: { flockId: string }): ReactNode {
  return null;
}
