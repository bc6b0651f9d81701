import { useState, type ReactNode } from 'react';

import type { LocalDate } from '@/domain/dates';
import { isInFlockOn } from '@/domain/flock-membership';
import type { Bird } from '@/domain/schemas/bird';
import type { Flock } from '@/domain/schemas/flock';
import { normalizeName } from '@/domain/text';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { DisclosureButton } from '@/ui/disclosure-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { BirdAvatar } from '../birds/bird-avatar';
import { includesAll, toggleIds } from './selection';

/** Above this many selected birds, a collapsed flock shows only their count. */
const MAX_COLLAPSED_CHIP_COUNT = 8;

interface FlockBirdChipsProps {
  flock: Flock;
  birds: readonly Bird[];
  /** "Whole flock" selects the birds that were in `flock` on this date. */
  date: LocalDate;
  hasHeading: boolean;
  isCollapsible: boolean;
  searchText: string;
  /** The selection across all flocks. */
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

export function FlockBirdChips({
  flock,
  birds,
  date,
  hasHeading,
  isCollapsible,
  searchText,
  selectedIds,
  onChange,
}: FlockBirdChipsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (birds.length === 0) return null;

  const query = normalizeName(searchText);
  const memberIds = birds.filter((bird) => isInFlockOn(bird, flock.id, date)).map(({ id }) => id);
  const isWholeFlockSelected = memberIds.length > 0 && includesAll(selectedIds, memberIds);
  const selectedCount = birds.filter((bird) => selectedIds.includes(bird.id)).length;

  function isVisible(bird: Bird): boolean {
    if (query !== '') return normalizeName(bird.name).includes(query);
    if (isExpanded || !isCollapsible) return true;
    if (selectedCount > MAX_COLLAPSED_CHIP_COUNT) return false;
    const isShownAsWholeFlock = isWholeFlockSelected && memberIds.includes(bird.id);
    return selectedIds.includes(bird.id) && !isShownAsWholeFlock;
  }

  const visibleBirds = birds.filter(isVisible);
  const chips = (
    <Row role="group" aria-label={flock.name} wrap>
      {query === '' && memberIds.length > 0 && (
        <Chip
          role="checkbox"
          label={hasHeading ? `Whole flock, ${flock.name}` : 'Whole flock'}
          isSelected={isWholeFlockSelected}
          onPress={() => onChange(toggleIds(selectedIds, memberIds))}
        >
          <Text variant="strong">Whole flock</Text>
        </Chip>
      )}
      {query === '' && isCollapsible && (
        <DisclosureButton label="Choose birds" isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
      {visibleBirds.map((bird) => (
        <Chip
          key={bird.id}
          role="checkbox"
          label={bird.name}
          leading={<BirdAvatar bird={bird} size={32} />}
          isSelected={selectedIds.includes(bird.id)}
          onPress={() => onChange(toggleIds(selectedIds, [bird.id]))}
        />
      ))}
      {query !== '' && visibleBirds.length === 0 && (
        <Text variant="caption">No bird by that name.</Text>
      )}
    </Row>
  );

  if (!hasHeading) return chips;
  return (
    <Card title={flock.name} detail={`${selectedCount} of ${birds.length} chosen`}>
      {chips}
    </Card>
  );
}
