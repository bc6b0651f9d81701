import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { isCreditable } from '@/domain/creditable-birds';
import { countCredited, countUncredited } from '@/domain/eggs';
import { useDay, useRecords } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';

import { useOpenScreen } from '../common/use-open-screen';
import { useWithdrawnBirdIds } from '../withdrawal/use-withdrawn-bird-ids';
import { CreditRemoval } from './credit-removal';
import { HenChip } from './hen-chip';

export function CreditsCard({ flockId, date }: DayKey): ReactNode {
  const openScreen = useOpenScreen();
  const day = useDay('eggDays', flockId, date);
  const withdrawnBirdIds = useWithdrawnBirdIds(date);
  const birds = useRecords('birds');
  const hens = birds.filter((bird) => day?.credits[bird.id] || isCreditable(bird, flockId, date));

  return (
    <Card title="Who laid?" detail={`uncredited: ${day ? countUncredited(day) : 0}`}>
      <Row wrap>
        {hens.map((bird) => (
          <HenChip
            key={bird.id}
            bird={bird}
            flockId={flockId}
            date={date}
            creditCount={day?.credits[bird.id] ?? 0}
            isWithdrawn={withdrawnBirdIds.has(bird.id)}
          />
        ))}
        {hens.length === 0 && (
          <Button
            label={birds.length === 0 ? 'Add your first hen' : 'Add a hen'}
            variant="secondary"
            icon={Plus}
            onPress={() => openScreen('/birds/new/edit')}
          />
        )}
      </Row>
      {day && countCredited(day) > 0 && <CreditRemoval day={day} hens={hens} />}
    </Card>
  );
}
