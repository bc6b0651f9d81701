import type { ReactNode } from 'react';

// TODO: implement.
export function ReminderSettings(): ReactNode {
  return null;
}
