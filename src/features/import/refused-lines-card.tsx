import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';

import type { RefusedLine } from '@/formats/spreadsheet/sheet';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount, formatNumber } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

import { formatCells, formatLineReference } from './import-text';

const PAGE_SIZE = 10;

export function RefusedLinesCard({ lines }: { lines: readonly RefusedLine[] }): ReactNode {
  const [requestedPage, setRequestedPage] = useState(1);
  if (lines.length === 0) return null;
  const pageCount = Math.ceil(lines.length / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);

  return (
    <Card title={`${formatCount(lines.length, 'line')} left out`}>
      {pageCount > 1 && (
        <Row justify="space-between">
          <IconButton
            label="Earlier lines"
            icon={ChevronLeft}
            isFilled
            disabled={page === 1}
            onPress={() => setRequestedPage(page - 1)}
          />
          <Text variant="caption" aria-live="polite">
            {`Page ${formatNumber(page)} of ${formatNumber(pageCount)}`}
          </Text>
          <IconButton
            label="Later lines"
            icon={ChevronRight}
            isFilled
            disabled={page === pageCount}
            onPress={() => setRequestedPage(page + 1)}
          />
        </Row>
      )}
      {lines
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map(({ sheetName, row, cause }, index) => (
          <Column key={index}>
            <Text variant="label">{`${formatLineReference(sheetName, row.lineNumber)}: ${formatCells(row.cells)}`}</Text>
            <Text variant="caption" color="warning">
              {cause}
            </Text>
          </Column>
        ))}
    </Card>
  );
}
