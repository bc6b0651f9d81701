import Egg from 'lucide-react-native/icons/egg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRecords } from '@/store/hooks';
import { EmptyState } from '@/ui/empty-state';
import { SCREEN_CONTENT_STYLE } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { useToday } from '@/ui/use-today';

import { CurrencyNotice } from '../money/currency-notice';
import { CardArtwork } from './artwork/card-artwork';
import { createCardContent, describeCard } from './card-content';
import { ShareCardButton } from './share-card-button';
import { useYearSummary } from './use-year-summary';

const MAX_PREVIEW_WIDTH = 440;

interface YearCardPreviewProps {
  year: number;
  /** Undefined selects every flock. */
  flockId: string | undefined;
}

export function YearCardPreview({ year, flockId }: YearCardPreviewProps): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_CONTENT_STYLE.paddingHorizontal;
  const summary = useYearSummary(year, flockId);
  const flocks = useRecords('flocks').filter(({ id }) => flockId === undefined || id === flockId);
  const content = createCardContent(summary, flocks, useToday());
  if (!content) {
    return (
      <EmptyState
        icon={Egg}
        title={`No eggs logged in ${year}`}
        message="A year’s card appears with its first egg. Log one, or pick another year."
      />
    );
  }
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeCard(content)}
        testID="year-card"
        style={styles.frame}
      >
        <CardArtwork content={content} width={Math.min(contentWidth, MAX_PREVIEW_WIDTH)} />
      </View>
      <ShareCardButton content={content} />
      <CurrencyNotice subject="bags" excludedSpending={summary.excludedSpending} />
      <Text variant="caption" align="center">
        Each ray is a week’s eggs, clockwise from January. The longest is your best week.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
});
