import { addMonths } from '@/domain/months';
import { formatDate } from '@/ui/format';
import type { Stat } from '@/ui/stat-row';

import type { CardContent } from '../card-content';
import { ARTWORK_COLORS, CANVAS, SUN_CENTER } from './canvas';
import type { CanvasLabel } from './canvas-text';
import { getSegmentOffset } from './sun-chart';

const MONTHS_PER_YEAR = 12;
const MONTH_LABEL_RADIUS = 124;
const EGG_TEXT_WIDTH = 78;
const STAT_COLUMN_WIDTH = 112;

const TEXT_STYLES = {
  title: { variant: 'heading', maxFontSize: 28, color: ARTWORK_COLORS.text },
  subtitle: { variant: 'heading', maxFontSize: 15, color: ARTWORK_COLORS.accent },
  month: { variant: 'label', maxFontSize: 8, color: ARTWORK_COLORS.accent, maxWidth: 30 },
  total: {
    variant: 'heading',
    maxFontSize: 34,
    color: ARTWORK_COLORS.text,
    maxWidth: EGG_TEXT_WIDTH,
  },
  totalLabel: { variant: 'label', maxFontSize: 11, color: ARTWORK_COLORS.accent },
  stat: { variant: 'heading', maxFontSize: 24, color: ARTWORK_COLORS.shell },
  statLabel: { variant: 'label', maxFontSize: 10.5, color: ARTWORK_COLORS.groundText },
  footnote: { variant: 'heading', maxFontSize: 12, color: ARTWORK_COLORS.yolk },
} as const;

function listMonthLabels(year: number): CanvasLabel[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const month = addMonths(`${year}-01`, index);
    const [offsetX, offsetY] = getSegmentOffset(index, MONTHS_PER_YEAR, MONTH_LABEL_RADIUS);
    return {
      ...TEXT_STYLES.month,
      text: formatDate(`${month}-01`, 'month'),
      centerX: SUN_CENTER.x + offsetX,
      centerY: SUN_CENTER.y + offsetY,
    };
  });
}

function listStatLabels(stats: readonly Stat[]): CanvasLabel[] {
  const firstCenterX = (CANVAS.width - (stats.length - 1) * STAT_COLUMN_WIDTH) / 2;
  return stats.flatMap(({ value, label }, index) => {
    const column = {
      centerX: firstCenterX + index * STAT_COLUMN_WIDTH,
      maxWidth: STAT_COLUMN_WIDTH,
    };
    return [
      { ...TEXT_STYLES.stat, ...column, text: value, centerY: 386 },
      { ...TEXT_STYLES.statLabel, ...column, text: label, centerY: 407 },
    ];
  });
}

export function listCardLabels(content: CardContent): CanvasLabel[] {
  return [
    { ...TEXT_STYLES.title, text: content.title, centerY: 30 },
    { ...TEXT_STYLES.subtitle, text: content.subtitle, centerY: 57 },
    { ...TEXT_STYLES.total, text: content.total.value, centerY: SUN_CENTER.y + 4 },
    { ...TEXT_STYLES.totalLabel, text: content.total.label, centerY: SUN_CENTER.y + 28 },
    ...listStatLabels(content.stats),
    { ...TEXT_STYLES.footnote, text: content.footnote, centerY: 432 },
    ...listMonthLabels(content.year),
  ];
}
