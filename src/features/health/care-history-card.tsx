import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { sortNewestFirst } from '@/domain/care-history';
import type { LocalDate } from '@/domain/dates';
import { Button, type Action } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';

import { CareEntry, type CareSummary } from './care-entry';

const COLLAPSED_ITEM_COUNT = 3;

interface CareHistoryCardProps<Item> {
  title: string;
  items: readonly Item[];
  summarizeItem(item: Item): CareSummary;
  addAction: Action;
}

/** Shows the newest of `items`, with a button that shows the rest. */
export function CareHistoryCard<Item extends { id: string; date: LocalDate }>({
  title,
  items,
  summarizeItem,
  addAction,
}: CareHistoryCardProps<Item>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded ? items.length : COLLAPSED_ITEM_COUNT;
  const visibleItems = sortNewestFirst(items).slice(0, visibleCount);
  return (
    <Card title={title} detail={items.length === 0 ? 'None yet' : undefined}>
      {visibleItems.map((item) => (
        <CareEntry key={item.id} variant="row" {...summarizeItem(item)} />
      ))}
      <Row justify="space-between" wrap>
        <Button variant="secondary" icon={Plus} {...addAction} />
        {items.length > COLLAPSED_ITEM_COUNT && (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
            variant="text"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
    </Card>
  );
}
