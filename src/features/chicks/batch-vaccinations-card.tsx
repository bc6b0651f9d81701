import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { compareDates } from '@/domain/dates';
import type { ChickBatch } from '@/domain/schemas/chicks';
import { getVaccineLabel } from '@/domain/schemas/vaccination';
import { useRecords } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';

export function BatchVaccinationsCard({ batch }: { batch: ChickBatch }): ReactNode {
  const openScreen = useOpenScreen();
  const vaccinations = useRecords('vaccinations')
    .filter((vaccination) => vaccination.chickBatchIds.includes(batch.id))
    .sort((first, second) => compareDates(second.date, first.date));
  return (
    <Card title="Vaccinations">
      {vaccinations.length === 0 && <Text variant="caption">None recorded.</Text>}
      {vaccinations.map((vaccination) => (
        <ListRow
          key={vaccination.id}
          title={getVaccineLabel(vaccination)}
          subtitle={formatDate(vaccination.date)}
          icon={Syringe}
          onPress={() => openScreen(`/vaccination/${vaccination.id}`)}
        />
      ))}
      {batch.status === 'brooding' && (
        <Button
          label="Add vaccination"
          variant="secondary"
          icon={Plus}
          onPress={() => openScreen(`/vaccination/new?chickBatchId=${batch.id}`)}
        />
      )}
    </Card>
  );
}
