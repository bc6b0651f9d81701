import type { LucideIcon } from 'lucide-react-native';
import BirdIcon from 'lucide-react-native/icons/bird';
import Feather from 'lucide-react-native/icons/feather';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';

import type { NonLayingStatus, RecordFact } from '@/domain/laying/record-facts';
import { getBagLabel } from '@/domain/schemas/feed-bag';
import { getConditionLabel } from '@/domain/schemas/health-event';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';
import { abbreviateNames } from '../health/recipient-text';

const STATUS_PHRASES: Record<NonLayingStatus, string> = {
  broody: 'went broody',
  moulting: 'started moulting',
  retired: 'retired',
  missing: 'went missing',
  sold: 'was sold',
  deceased: 'died',
};

interface FactLink {
  icon: LucideIcon;
  title: string;
  path: `/${string}`;
}

function getFactLink(fact: RecordFact): FactLink {
  switch (fact.type) {
    case 'status':
      return {
        icon: fact.status === 'moulting' ? Feather : BirdIcon,
        title: `${fact.bird.name} ${STATUS_PHRASES[fact.status]}`,
        path: `/birds/${fact.bird.id}`,
      };
    case 'move':
      return {
        icon: BirdIcon,
        title: `${fact.bird.name} moved to another flock`,
        path: `/birds/${fact.bird.id}`,
      };
    case 'health':
      return {
        icon: HeartPulse,
        title: `${getConditionLabel(fact.event)}: ${abbreviateNames(fact.birds.map((bird) => bird.name))}`,
        path: `/health-event/${fact.event.id}`,
      };
    case 'feed':
      return {
        icon: Wheat,
        title: `New feed: ${getBagLabel(fact.bag)}`,
        path: `/feed-bag/${fact.bag.id}`,
      };
  }
}

export function RecordFactRow({ fact }: { fact: RecordFact }): ReactNode {
  const openScreen = useOpenScreen();
  const { icon, title, path } = getFactLink(fact);
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={formatDate(fact.date)}
      onPress={() => openScreen(path)}
    />
  );
}
