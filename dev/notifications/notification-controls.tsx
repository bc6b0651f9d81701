import type { ReactNode } from 'react';

// TODO: implement.
export function NotificationControls(): ReactNode {
  return null;
}
