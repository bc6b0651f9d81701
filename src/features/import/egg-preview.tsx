import type { ReactNode } from 'react';

import { getYear } from '@/domain/dates';
import { MIN_DATE } from '@/domain/limits';
import {
  isRowPerEgg,
  REPEATABLE_EGG_ROLES,
  type EggColumnRole,
} from '@/formats/egg-log/column-roles';
import type { TableMapping } from '@/formats/egg-log/read-egg-log';
import { listRoles } from '@/formats/spreadsheet/sheet';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { YearPicker } from '@/ui/year-picker';

import { ColumnsCard } from './columns-card';
import { ConflictCard } from './conflict-card';
import { CountQuestion } from './count-question';
import { DateOrderCard } from './date-order-card';
import { DatesCard } from './dates-card';
import { EggSummary } from './egg-summary';
import { FlockTargetsCard } from './flock-targets-card';
import { HenQuestion } from './hen-question';
import { formatLineReference } from './import-text';
import type { EggImportOptions, EggImportPreview } from './prepare-import';
import { RefusedLinesCard } from './refused-lines-card';
import { SheetsCard } from './sheets-card';
import type { PreviewProps } from './use-import';

const ROLE_LABELS: Record<EggColumnRole, string> = {
  date: 'Date',
  total: 'Egg count',
  hen: 'One hen’s eggs',
  subtotal: 'Uncredited eggs',
  henName: 'Hen’s name',
  flock: 'Flock',
  spreadFrom: 'Spread from',
  ignored: 'Not used',
};

function RolesHint({ roles }: { roles: readonly EggColumnRole[] }): ReactNode {
  if (!roles.includes('date'))
    return <Text variant="caption">With no date, these lines are left out.</Text>;
  return isRowPerEgg(roles) ? <Text variant="caption">Each line counts as one egg.</Text> : null;
}

export function EggPreview(props: PreviewProps<EggImportOptions, EggImportPreview>): ReactNode {
  const { preview, options, onChange } = props;
  const { log } = preview;
  const unclearMappings = log.mappings.filter((mapping) => mapping.countCandidateIndexes);
  const clearMappings = log.mappings.filter((mapping) => !mapping.countCandidateIndexes);

  function getLocation({ firstRow }: TableMapping): string | undefined {
    if (log.mappings.length === 1 || !firstRow) return undefined;
    return `${formatLineReference(firstRow.sheetName, firstRow.lineNumber)} onwards`;
  }

  function changeRoles({ key }: TableMapping, roles: EggColumnRole[]): void {
    onChange({ rolesByTableKey: { ...options.rolesByTableKey, [key]: roles } });
  }

  return (
    <>
      {unclearMappings.map((mapping) => (
        <CountQuestion
          key={mapping.key}
          mapping={mapping}
          location={getLocation(mapping)}
          onAnswer={(roles) => changeRoles(mapping, roles)}
        />
      ))}
      {clearMappings.map((mapping) => (
        <HenQuestion
          key={mapping.key}
          mapping={mapping}
          onAnswer={(roles) => changeRoles(mapping, roles)}
        />
      ))}
      <DateOrderCard
        detection={log.dateOrderDetection}
        value={options.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
      <EggSummary preview={preview} />
      {log.firstYear !== undefined && (
        <Card title="These dates have no year">
          <Text color="textMuted">Check the year in which the log starts.</Text>
          <YearPicker
            year={log.firstYear}
            minYear={getYear(MIN_DATE)}
            onChange={(firstYear) => onChange({ firstYear })}
          />
        </Card>
      )}
      <ConflictCard {...props} />
      <SheetsCard
        names={log.sheetNames}
        selectedNames={log.selectedSheetNames}
        onChange={(sheetNames) => onChange({ sheetNames })}
      />
      <FlockTargetsCard
        targets={preview.flockTargets}
        choices={options.flockChoices}
        onChange={(flockChoices) => onChange({ flockChoices })}
      />
      {preview.status !== 'question' && <RefusedLinesCard lines={log.refusedLines} />}
      {clearMappings.map((mapping) => (
        <ColumnsCard
          key={mapping.key}
          columns={mapping.columns}
          roleLabels={ROLE_LABELS}
          repeatableRoles={REPEATABLE_EGG_ROLES}
          detail={getLocation(mapping)}
          onChange={(roles) => changeRoles(mapping, roles)}
        >
          <RolesHint roles={listRoles(mapping.columns)} />
        </ColumnsCard>
      ))}
      {preview.status !== 'question' && <DatesCard parsedDates={log.parsedDates} />}
    </>
  );
}
