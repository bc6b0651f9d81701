import type { ReactNode } from 'react';

// TODO: implement.
export function ImportRows(): ReactNode {
  return null;
}
