import type { ReactNode } from 'react';

import { BIRD_STATUS_LABELS, type BirdStatus } from '@/domain/schemas/bird';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tones';

const STATUS_TONES: Partial<Record<BirdStatus, Tone>> = { laying: 'success', missing: 'warning' };

export function StatusBadge({ status }: { status: BirdStatus }): ReactNode {
  return <Badge label={BIRD_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
