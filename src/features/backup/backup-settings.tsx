import type { ReactNode } from 'react';

// TODO: implement.
export function BackupSettings(): ReactNode {
  return null;
}
