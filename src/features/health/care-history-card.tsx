import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { sortNewestFirst } from '@/domain/care-history';
import type { LocalDate } from '@/domain/dates';
import { Button, type Action } from '@/ui/button';
import { Card } from '@/ui/card';
import { RecentRows } from '@/ui/recent-rows';

import { CareEntry, type CareSummary } from './care-entry';

interface CareHistoryCardProps<Item> {
  title: string;
  items: readonly Item[];
  summarizeItem(item: Item): CareSummary;
  addAction: Action;
}

export function CareHistoryCard<Item extends { id: string; date: LocalDate }>({
  title,
  items,
  summarizeItem,
  addAction,
}: CareHistoryCardProps<Item>): ReactNode {
  return (
    <Card title={title} detail={items.length === 0 ? 'None yet' : undefined}>
      <RecentRows
        items={sortNewestFirst(items).reverse()}
        itemsName={title.toLowerCase()}
        renderItem={(item) => <CareEntry key={item.id} variant="row" {...summarizeItem(item)} />}
      />
      <Button variant="secondary" icon={Plus} {...addAction} />
    </Card>
  );
}
