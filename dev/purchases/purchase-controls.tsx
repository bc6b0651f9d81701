import type { ReactNode } from 'react';

// TODO: implement.
export function PurchaseControls(): ReactNode {
  return null;
}
