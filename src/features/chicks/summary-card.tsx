import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '@/ui/badge';
import { TouchableCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tones';

export const CARD_ILLUSTRATION_SIZE = 64;

interface SummaryCardProps {
  illustration: ReactNode;
  title: string;
  /** Empty strings are omitted. */
  details: readonly string[];
  status: string;
  tone: Tone;
  onPress(): void;
}

/** The list card of a chick batch or an incubation. */
export function SummaryCard({
  illustration,
  title,
  details,
  status,
  tone,
  onPress,
}: SummaryCardProps): ReactNode {
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <TouchableCard label={`${title}, ${subtitle}, ${status}`} onPress={onPress}>
      <Row gap="md">
        {illustration}
        <Column fill gap="xs">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
          <Badge label={status} tone={tone} />
        </Column>
        <Icon source={ChevronRight} color="textMuted" size={18} />
      </Row>
    </TouchableCard>
  );
}
