import type { ComponentType } from 'react';

export interface AdSlot {
  /** Renders one banner at the width of its parent. It is mounted only on the standard tier. */
  Banner: ComponentType;
}
