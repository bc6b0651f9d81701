import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { Bird } from '@/domain/schemas/bird';
import { useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { RecentRows } from '@/ui/recent-rows';

import { WeightChart } from '../charts/weight-chart';
import { useOpenScreen } from '../common/use-open-screen';
import { formatBirdWeight } from './bird-weight-unit';

export function WeightsCard({ bird }: { bird: Bird }): ReactNode {
  const openScreen = useOpenScreen();
  const { weightUnit } = useSettings();
  return (
    <Card title="Weight" detail={bird.weights.length === 0 ? 'None yet' : undefined}>
      {bird.weights.length > 0 && <WeightChart bird={bird} />}
      <RecentRows
        items={bird.weights}
        itemsName="weights"
        renderItem={({ date, weightKg }) => (
          <ListRow
            key={date}
            title={formatBirdWeight(weightKg, bird.species, weightUnit)}
            subtitle={formatDate(date, 'dayMonthYear')}
            onPress={() => openScreen(`/birds/${bird.id}/weights/${date}`)}
          />
        )}
      />
      <Button
        label="Add weight"
        variant="secondary"
        icon={Plus}
        onPress={() => openScreen(`/birds/${bird.id}/weights/new`)}
      />
    </Card>
  );
}
