import { useState, type ReactNode } from 'react';

import type { EggGroup } from '@/domain/laying/breakdown';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { BarList, type BarListItem } from '@/ui/chart/bar-list';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';

const COLLAPSED_GROUP_COUNT = 10;

interface BreakdownCardProps {
  groupName: 'hen' | 'breed';
  groups: readonly EggGroup[];
  uncreditedCount: number;
}

export function BreakdownCard({
  groupName,
  groups,
  uncreditedCount,
}: BreakdownCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  const items: BarListItem[] = [
    ...visibleGroups.map<BarListItem>(({ name, eggCount }) => ({
      name,
      value: eggCount,
      color: 'bar',
    })),
    { name: 'Uncredited', value: uncreditedCount, color: 'uncredited' },
  ];
  const hasCredits = groups.some((group) => group.eggCount > 0);
  return (
    <Card title={`By ${groupName}`}>
      <BarList label={`Eggs by ${groupName}`} items={items} />
      {groupName === 'hen' && !hasCredits && (
        <Text variant="caption">When you know who laid an egg, tap her name on Today.</Text>
      )}
      {groups.length > COLLAPSED_GROUP_COUNT && (
        <Button
          label={
            isExpanded
              ? `Show fewer ${groupName}s`
              : `Show all ${formatCount(groups.length, groupName)}`
          }
          variant="text"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
