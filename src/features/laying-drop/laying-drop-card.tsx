import { useState, type ReactNode } from 'react';

import type { DateRange } from '@/domain/dates';
import { listRecordFacts } from '@/domain/laying/record-facts';
import { listSeasonFacts } from '@/domain/laying/season-facts';
import { getCoordinates } from '@/domain/location';
import { useDays, useRecords, useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/use-today';

import { describeDrop } from './drop-text';
import { RecordFactRow } from './record-fact-row';
import { SeasonFactRow } from './season-fact-row';
import { useLayingDrop } from './use-laying-drop';

const COLLAPSED_FACT_COUNT = 4;

function FactList({ flockId, range }: { flockId: string; range: DateRange }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const birds = useRecords('birds');
  const healthEvents = useRecords('healthEvents');
  const feedBags = useRecords('feedBags');
  const weatherDays = useDays('weatherDays', { flockId, range });
  const seasonFacts = listSeasonFacts(weatherDays, getCoordinates(useSettings()), range);
  const recordFacts = listRecordFacts({ birds, healthEvents, feedBags }, flockId, range);
  if (recordFacts.length + seasonFacts.length === 0) {
    return <Text variant="caption">Your records show nothing else that changed in that time.</Text>;
  }

  const visibleFacts = isExpanded ? recordFacts : recordFacts.slice(0, COLLAPSED_FACT_COUNT);
  const hiddenFactCount = recordFacts.length - visibleFacts.length;
  return (
    <>
      {visibleFacts.map((fact, index) => (
        <RecordFactRow key={index} fact={fact} />
      ))}
      {hiddenFactCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenFactCount, 'more record')}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {seasonFacts.map((fact) => (
        <SeasonFactRow key={fact.type} fact={fact} />
      ))}
      <Text variant="small">These are facts from your records, not a diagnosis.</Text>
    </>
  );
}

/** Renders nothing unless laying has clearly dropped. */
export function LayingDropCard({ flockId }: { flockId: string }): ReactNode {
  const today = useToday();
  const drop = useLayingDrop(flockId);
  if (!drop) return null;
  return (
    <Card title="Why fewer eggs?" testID="laying-drop">
      <Text>{describeDrop(drop)}</Text>
      <FactList flockId={flockId} range={{ start: drop.baselineStart, end: today }} />
    </Card>
  );
}
