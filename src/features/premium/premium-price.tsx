import { useEffect, useState, type ReactNode } from 'react';

import type { PurchaseService } from '@/services/purchases';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

type PriceState =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; displayPrice: string };

export function PremiumPrice({ purchases }: { purchases: PurchaseService }): ReactNode {
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const isLoading = price.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    purchases.getPrice().then(
      ({ displayPrice }) => setPrice({ status: 'loaded', displayPrice }),
      () => setPrice({ status: 'failed' }),
    );
  }, [purchases, isLoading]);

  if (price.status === 'failed') {
    return (
      <Notice
        title="The price couldn’t be loaded"
        message="The store can’t be reached at the moment."
        actions={[{ label: 'Try again', onPress: () => setPrice({ status: 'loading' }) }]}
      />
    );
  }
  return (
    <Row justify="center" align="baseline" wrap>
      <Text variant="figure">{isLoading ? '…' : price.displayPrice}</Text>
      <Text color="textMuted">once, no subscription</Text>
    </Row>
  );
}
