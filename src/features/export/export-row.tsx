import type { ReactNode } from 'react';

// TODO: implement.
export function ExportRow(): ReactNode {
  return null;
}
