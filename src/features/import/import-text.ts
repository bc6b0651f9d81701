import { isEmptyPlan, type ImportPlan } from '@/domain/import/import-plan';
import { joinWithAnd, truncateText } from '@/domain/text';
import type { MappedColumn } from '@/formats/spreadsheet/sheet';
import { formatCount, formatNumber } from '@/ui/format';

const MAX_LISTED_ITEM_COUNT = 30;
const SAMPLE_CELL_COUNT = 3;
const MAX_EXCERPT_LENGTH = 60;

/** Formats "A, B and 12 more" for a list that may have thousands of items. */
export function formatList(items: readonly string[]): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const omittedCount = items.length - listedItems.length;
  return joinWithAnd(
    omittedCount > 0 ? [...listedItems, `${formatNumber(omittedCount)} more`] : items,
  );
}

export function formatCells(cells: readonly string[]): string {
  return truncateText(cells.filter(Boolean).join(' · ').replace(/\s+/g, ' '), MAX_EXCERPT_LENGTH);
}

export function formatColumnSample(column: MappedColumn<unknown>): string {
  return formatCells(column.sampleCells.slice(0, SAMPLE_CELL_COUNT));
}

export function getColumnTitle(column: MappedColumn<unknown>, columnIndex: number): string {
  return column.heading || `Column ${columnIndex + 1}`;
}

export function formatLineReference(sheetName: string, lineNumber: number): string {
  return sheetName ? `${sheetName}, line ${lineNumber}` : `Line ${lineNumber}`;
}

export function describeImportResult(plan: ImportPlan): string {
  if (isEmptyPlan(plan)) return 'Nothing new to import';
  const dayCount = plan.dayChanges.length;
  return dayCount > 0
    ? `Imported eggs for ${formatCount(dayCount, 'day')}`
    : `Imported ${formatCount(plan.newBirds.length, 'bird')}`;
}
