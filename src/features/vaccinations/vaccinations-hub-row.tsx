import type { ReactNode } from 'react';

// TODO: implement.
export function VaccinationsHubRow(): ReactNode {
  return null;
}
