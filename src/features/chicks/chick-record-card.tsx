import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '@/ui/badge';
import { TouchableCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { MediaRow } from '@/ui/media-row';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tones';

export const CARD_ILLUSTRATION_SIZE = 64;

interface ChickRecordCardProps {
  illustration: ReactNode;
  title: string;
  /** Empty if the parents are unknown. */
  breed: string;
  dateText: string;
  status: string;
  tone: Tone;
  onPress(): void;
}

/** The list card of a chick batch or an incubation. */
export function ChickRecordCard({
  illustration,
  title,
  breed,
  dateText,
  status,
  tone,
  onPress,
}: ChickRecordCardProps): ReactNode {
  const label = [title, breed, dateText, status].filter(Boolean).join(', ');
  return (
    <TouchableCard label={label} onPress={onPress}>
      <MediaRow
        leading={illustration}
        trailing={<Icon source={ChevronRight} color="textMuted" size={18} />}
      >
        <Text variant="heading">{title}</Text>
        {breed ? <Text variant="caption">{breed}</Text> : null}
        <Text variant="caption">{dateText}</Text>
        <Badge label={status} tone={tone} />
      </MediaRow>
    </TouchableCard>
  );
}
