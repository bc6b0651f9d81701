import type { ReactNode } from 'react';

// TODO: implement.
export function AdBanner(): ReactNode {
  return null;
}
