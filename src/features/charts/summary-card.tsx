import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';

import { getFirstEggLookupRange, getLayRate } from '@/domain/laying/lay-rate';
import { getPrecedingRange, summarizeLaying } from '@/domain/laying/summary';
import { useDays, useRecord, useRecords } from '@/store/hooks';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatNumber, formatPercentage, NO_VALUE } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { StatRow } from '@/ui/stat-row';
import { Text } from '@/ui/text';
import { createStylesHook, SPACING } from '@/ui/theme';

import type { ChartPeriod } from './chart-period';
import { describeCoverage } from './chart-text';
import { FiguresHelpSheet } from './figures-help-sheet';
import { PeriodChange } from './period-change';
import { useChartPeriod, useTimeline, type PeriodProps } from './use-timeline';

function useLayRate({ flockId, range, timeline }: ChartPeriod): number | null {
  const birds = useRecords('birds').filter((bird) =>
    bird.history.some((entry) => entry.flockId === flockId),
  );
  const firstEggEntries = useDays('eggDays', { range: getFirstEggLookupRange(birds, range) });
  return getLayRate({ flockId, timeline, birds, firstEggEntries });
}

export function SummaryCard({ flockId, dayCount }: PeriodProps): ReactNode {
  const period = useChartPeriod(flockId, dayCount);
  const styles = useStyles();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const flockName = useRecord('flocks', flockId)?.name;
  const hasOtherFlocks = useRecords('flocks').length > 1;
  const layRate = useLayRate(period);
  const previousTimeline = useTimeline(flockId, getPrecedingRange(period.range));
  const summary = summarizeLaying(period.timeline);
  const { eggCount, eggsPerDay } = summary;
  return (
    <Card title={hasOtherFlocks ? flockName : undefined}>
      <StatRow
        stats={[
          { value: formatNumber(eggCount), label: eggCount === 1 ? 'egg' : 'eggs' },
          { value: eggsPerDay === null ? NO_VALUE : formatNumber(eggsPerDay, 1), label: 'a day' },
          { value: layRate === null ? NO_VALUE : formatPercentage(layRate), label: 'lay rate' },
        ]}
      />
      <Row style={styles.footer}>
        <Column fill gap="xs">
          <PeriodChange previous={previousTimeline} current={period.timeline} />
          <Text variant="small">{describeCoverage(summary)}</Text>
          {layRate === null && eggCount > 0 && (
            <Text variant="small">For a lay rate, add your hens and check when they arrived.</Text>
          )}
        </Column>
        <IconButton
          label="About these figures"
          icon={Info}
          onPress={() => setIsHelpOpen(true)}
          style={styles.helpButton}
        />
      </Row>
      {isHelpOpen && <FiguresHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  helpButton: { marginRight: -SPACING.md },
}));
