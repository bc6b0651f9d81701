import type { LucideIcon } from 'lucide-react-native';
import BirdIcon from 'lucide-react-native/icons/bird';
import Egg from 'lucide-react-native/icons/egg';
import Feather from 'lucide-react-native/icons/feather';
import Fence from 'lucide-react-native/icons/fence';
import Flower from 'lucide-react-native/icons/flower-2';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Sprout from 'lucide-react-native/icons/sprout';
import Sunset from 'lucide-react-native/icons/sunset';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import type { Bird, BirdStatus } from '@/domain/schemas/bird';
import { useRecords } from '@/store/hooks';
import { Card } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { ListRow } from '@/ui/list-row';
import { RecentRows } from '@/ui/recent-rows';

import { useOpenScreen } from '../common/use-open-screen';
import { describeHistoryEntry } from './describe-history-entry';

const STATUS_ICONS: Record<BirdStatus, LucideIcon> = {
  laying: Egg,
  broody: Heart,
  moulting: Feather,
  pointOfLay: Sprout,
  rooster: BirdIcon,
  retired: Sunset,
  missing: Search,
  sold: Tag,
  deceased: Flower,
};

/** `previousStatus` is undefined for the arrival, and equals `status` for a move. */
function getEntryIcon(status: BirdStatus, previousStatus: BirdStatus | undefined): LucideIcon {
  if (previousStatus === undefined) return House;
  return status === previousStatus ? Fence : STATUS_ICONS[status];
}

export function HistoryCard({ bird: { id, history } }: { bird: Bird }): ReactNode {
  const openScreen = useOpenScreen();
  const flocks = useRecords('flocks');
  return (
    <Card title="History">
      <RecentRows
        items={history}
        itemsName="entries"
        renderItem={(entry, index) => (
          <ListRow
            key={index}
            icon={getEntryIcon(entry.status, history[index - 1]?.status)}
            title={describeHistoryEntry(entry, history[index - 1], flocks)}
            subtitle={entry.date ? formatDate(entry.date, 'dayMonthYear') : 'From the start'}
            onPress={() =>
              openScreen(index === 0 ? `/birds/${id}/arrival` : `/birds/${id}/history/${index}`)
            }
          />
        )}
      />
    </Card>
  );
}
