import type { ReactNode } from 'react';

import { Screen } from '@/ui/screen';

// TODO: implement.
export function BirdListScreen(): ReactNode {
  return <Screen title="Flock" navigationControl={null} />;
}
