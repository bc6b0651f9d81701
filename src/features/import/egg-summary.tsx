import type { ReactNode } from 'react';

import { sumBy } from '@/domain/collections';
import type { HenMatch } from '@/domain/import/hen-matcher';
import type { ParsedEggLog } from '@/formats/egg-log/read-egg-log';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { formatCount, formatDateRange } from '@/ui/format';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { BirdLimitNotice } from './bird-limit-notice';
import { getColumnTitle } from './import-text';
import type { EggImportPreview } from './prepare-import';
import { SummaryLine } from './summary-line';

function listIgnoredTitles({ mappings }: ParsedEggLog): string[] {
  const titles = mappings.flatMap(({ columns }) =>
    columns.flatMap((column, index) =>
      column.role === 'ignored' && column.sampleCells.length > 0
        ? [getColumnTitle(column, index)]
        : [],
    ),
  );
  return [...new Set(titles)];
}

export function EggSummary({ preview }: { preview: EggImportPreview }): ReactNode {
  const { status, log, range, henMatches } = preview;
  if (status === 'question') return null;
  if (!range) {
    return (
      <Notice tone="warning" title="No eggs found" message="Check below how the file was read." />
    );
  }

  const eggCount = sumBy(log.days, (day) => day.total);
  const dateCount = new Set(log.days.map((day) => day.date)).size;
  const listHens = (outcome: HenMatch['outcome']): string[] =>
    henMatches
      .filter((match) => match.outcome === outcome)
      .map((match) => `${match.name} (${formatCount(match.eggCount, 'egg')})`);

  return (
    <>
      <Card>
        <Column gap="xs" aria-live="polite">
          <Text variant="figure">{`${formatCount(eggCount, 'egg')} on ${formatCount(dateCount, 'day')}`}</Text>
          <Text color="textMuted">{formatDateRange(range)}</Text>
        </Column>
        {log.refusedLines.length > 0 && (
          <Badge
            tone="warning"
            label={`${formatCount(log.refusedLines.length, 'line')} left out: see below`}
          />
        )}
        <SummaryLine label="Hens matched" items={listHens('matched')} />
        <SummaryLine label="Hens to be added" items={listHens('added')} />
        <SummaryLine label="Columns not used" items={listIgnoredTitles(log)} />
        <SummaryLine
          label="Sheets not used"
          items={log.sheetNames.filter((name) => !log.selectedSheetNames.includes(name))}
        />
      </Card>
      <BirdLimitNotice
        names={listHens('overLimit')}
        consequence="Those eggs stay in the totals, uncredited."
      />
    </>
  );
}
