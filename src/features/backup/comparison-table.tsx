import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Dataset } from '@/domain/dataset';
import { countEggs } from '@/domain/eggs';
import { listPhotoNames } from '@/formats/backup/photo-references';
import { useIsStackedLayout } from '@/ui/breakpoints';
import { formatDate, formatNumber } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStylesHook, SPACING } from '@/ui/theme';

const COUNTERS: Record<string, (dataset: Dataset) => number> = {
  Eggs: (dataset) => countEggs(dataset.eggDays),
  Flocks: (dataset) => dataset.flocks.length,
  Birds: (dataset) => dataset.birds.length,
  Photos: (dataset) => listPhotoNames(dataset).length,
  'Health and vaccinations': (dataset) => dataset.healthEvents.length + dataset.vaccinations.length,
  'Chicks and hatching': (dataset) => dataset.chickBatches.length + dataset.incubations.length,
  'Feed and money': (dataset) =>
    dataset.feedBags.length + dataset.expenses.length + dataset.eggTransfers.length,
};

function formatLastEggDate({ eggDays }: Dataset): string {
  const lastDate = eggDays.reduce((latest, { date }) => (date > latest ? date : latest), '');
  return lastDate ? formatDate(lastDate) : 'None';
}

interface ComparisonTableProps {
  /** Null hides the column of current records. */
  current: Dataset | null;
  restored: Dataset;
}

/** Shows the restored records beside the current ones. A count that is 0 in both is left out. */
export const ComparisonTable = memo(function ComparisonTable({
  current,
  restored,
}: ComparisonTableProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;

  function renderRow(label: string, formatValue: (dataset: Dataset) => string): ReactNode {
    const currentText = current && formatValue(current);
    const restoredText = formatValue(restored);
    const description = current ? `${currentText} now, ${restoredText} afterwards` : restoredText;
    return (
      <Row
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${description}`}
        wrap={isStacked}
        style={styles.row}
      >
        <Text style={labelStyle}>{label}</Text>
        {current && (
          <Text color="textMuted" align="right" style={styles.value}>
            {currentText}
          </Text>
        )}
        <Text variant="strong" align="right" style={styles.value}>
          {restoredText}
        </Text>
      </Row>
    );
  }

  return (
    <View>
      {current && (
        <Row aria-hidden wrap={isStacked} style={styles.row}>
          <View style={labelStyle} />
          <Text variant="caption" align="right" style={styles.value}>
            Now
          </Text>
          <Text variant="label" align="right" style={styles.value}>
            After
          </Text>
        </Row>
      )}
      {Object.entries(COUNTERS)
        .filter(([, count]) => count(restored) > 0 || (current && count(current) > 0))
        .map(([label, count]) => renderRow(label, (dataset) => formatNumber(count(dataset))))}
      {renderRow('Last egg entry', formatLastEggDate)}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  label: { flex: 8 },
  stackedLabel: { width: '100%' },
  value: { flex: 5 },
}));
