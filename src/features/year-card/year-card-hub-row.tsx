import type { ReactNode } from 'react';

// TODO: implement.
export function YearCardHubRow(): ReactNode {
  return null;
}
