import Egg from 'lucide-react-native/icons/egg';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useActiveFlock } from '@/store/hooks';
import { Button } from '@/ui/button';
import { SectionHeading } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ListScreen } from '@/ui/list-screen';

import { useFlockRecords } from '../common/use-flock-records';
import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { BatchCard } from './batch-card';
import { isChickBatch, listChickItems, type ChickListItem } from './chick-list-items';
import { IncubationCard } from './incubation-card';

function renderItem({ record, sectionTitle }: ChickListItem): ReactNode {
  return (
    <Column gap="md">
      {sectionTitle ? <SectionHeading>{sectionTitle}</SectionHeading> : null}
      {isChickBatch(record) ? <BatchCard batch={record} /> : <IncubationCard incubation={record} />}
    </Column>
  );
}

export function ChickListScreen(): ReactNode {
  const flock = useActiveFlock();
  const batches = useFlockRecords('chickBatches', flock?.id);
  const incubations = useFlockRecords('incubations', flock?.id);
  const openScreen = useOpenScreen();
  if (!flock) return <NoFlockScreen title="Chicks" />;

  const items = listChickItems(batches, incubations);
  const setEggsAction = {
    label: 'Set eggs to hatch',
    onPress: () => openScreen('/incubation/new/edit'),
  };
  return (
    <ListScreen
      title="Chicks"
      action={
        <Button label="Add batch" icon={Plus} onPress={() => openScreen('/chick-batch/new/edit')} />
      }
      header={items.length > 0 && <Button variant="secondary" icon={Egg} {...setEggsAction} />}
      items={items}
      renderItem={renderItem}
      emptyState={
        <EmptyState
          icon={Egg}
          title="No chicks yet"
          message="Count down to a hatch, in an incubator or under a broody hen. Or add a batch that is already in the brooder."
          action={setEggsAction}
        />
      }
      footer={<AdBanner />}
    />
  );
}
