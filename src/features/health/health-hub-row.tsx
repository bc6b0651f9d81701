import type { ReactNode } from 'react';

// TODO: implement.
export function HealthHubRow(): ReactNode {
  return null;
}
