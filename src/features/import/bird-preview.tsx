import type { ReactNode } from 'react';

import { BIRD_STATUS_LABELS, type Bird, type BirdStatus } from '@/domain/schemas/bird';
import type { BirdColumnRole } from '@/formats/bird-list/bird-columns';
import { DEFAULT_INACTIVE_STATUS } from '@/formats/bird-list/read-bird-list';
import { listRoles } from '@/formats/spreadsheet/sheet';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/form/choice-field';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/text';

import { BirdLimitNotice } from './bird-limit-notice';
import { ColumnsCard } from './columns-card';
import { DateOrderCard } from './date-order-card';
import { DatesCard } from './dates-card';
import { FlockTargetsCard } from './flock-targets-card';
import { formatColumnSample, getColumnTitle } from './import-text';
import type { BirdImportOptions, BirdImportPreview } from './prepare-import';
import { QuestionCard } from './question-card';
import { RefusedLinesCard } from './refused-lines-card';
import { SummaryLine } from './summary-line';
import type { PreviewProps } from './use-import';

const ROLE_LABELS: Record<BirdColumnRole, string> = {
  name: 'Name',
  breed: 'Breed',
  hatchDate: 'Hatch date',
  flock: 'Flock',
  status: 'Status',
  sex: 'Sex',
  isActive: 'Active',
  isDeceased: 'Deceased',
  species: 'Species',
  eggColour: 'Egg colour',
  notes: 'Notes',
  ignored: 'Not used',
};

const INACTIVE_STATUSES: readonly BirdStatus[] = ['sold', 'deceased', 'missing', 'retired'];

type BirdPreviewProps = PreviewProps<BirdImportOptions, BirdImportPreview>;

function describeBird({ name, status }: Bird): string {
  return status === 'laying' ? name : `${name} (${BIRD_STATUS_LABELS[status].toLowerCase()})`;
}

function NameQuestion({ preview, onChange }: BirdPreviewProps): ReactNode {
  const { columns } = preview.list;
  const roles = listRoles(columns);
  if (roles.includes('name')) return null;
  return (
    <QuestionCard
      question="Which column has the names?"
      hint="No column is headed “Name”."
      answers={columns.map((column, index) => ({
        title: getColumnTitle(column, index),
        subtitle: formatColumnSample(column),
        value: index,
      }))}
      onAnswer={(nameIndex) =>
        onChange({ roles: roles.map((role, index) => (index === nameIndex ? 'name' : role)) })
      }
    />
  );
}

export function BirdPreview(props: BirdPreviewProps): ReactNode {
  const { preview, options, onChange } = props;
  const { list, plan } = preview;
  const isAnswered = preview.status !== 'question';
  return (
    <>
      <NameQuestion {...props} />
      <DateOrderCard
        detection={list.dateOrderDetection}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      {isAnswered && (
        <Card>
          <Text
            variant="figure"
            aria-live="polite"
          >{`${formatCount(plan.newBirds.length, 'bird')} to add`}</Text>
          <SummaryLine label="New" items={plan.newBirds.map(describeBird)} />
          <SummaryLine label="Already here, and left unchanged" items={preview.matchedNames} />
        </Card>
      )}
      <BirdLimitNotice
        names={preview.overLimitNames}
        consequence="Import the list again once there’s room."
      />
      {list.inactiveCount > 0 && (
        <Card title={`${formatCount(list.inactiveCount, 'bird')} marked inactive`}>
          <ChoiceChips
            label="Status of inactive birds"
            options={INACTIVE_STATUSES.map((value) => ({
              value,
              label: BIRD_STATUS_LABELS[value],
            }))}
            value={options.inactiveStatus ?? DEFAULT_INACTIVE_STATUS}
            onChange={(inactiveStatus) => onChange({ inactiveStatus })}
          />
          <Text variant="caption">The file doesn’t say why. You can change each bird later.</Text>
        </Card>
      )}
      {list.sheetNames.length > 1 && (
        <Card title="Sheet">
          <ChoiceChips
            label="Sheet to import"
            options={list.sheetNames.map((name) => ({ value: name, label: name }))}
            value={list.sheetName}
            onChange={(sheetName) => onChange({ sheetName, roles: undefined })}
          />
        </Card>
      )}
      <FlockTargetsCard
        targets={preview.flockTargets}
        choices={options.flockChoices}
        onChange={(flockChoices) => onChange({ flockChoices })}
      />
      {isAnswered && <RefusedLinesCard lines={list.refusedLines} />}
      <ColumnsCard
        columns={list.columns}
        roleLabels={ROLE_LABELS}
        onChange={(roles) => onChange({ roles })}
      />
      {isAnswered && <DatesCard parsedDates={list.parsedDates} />}
    </>
  );
}
