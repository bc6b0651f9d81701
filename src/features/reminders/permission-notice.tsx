import type { ReactNode } from 'react';

// TODO: implement.
export function PermissionNotice(): ReactNode {
  return null;
}
