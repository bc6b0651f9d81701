import type { ReactNode } from 'react';

import type { PurchaseService } from '@/services/purchases';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';

import { PremiumPrice } from './premium-price';
import { usePurchaseRequest } from './use-purchase-request';

export function PurchaseOptions({ purchases }: { purchases: PurchaseService }): ReactNode {
  const { pendingRequest, sendRequest } = usePurchaseRequest(purchases);
  return (
    <Column gap="sm">
      <PremiumPrice purchases={purchases} />
      <Button
        label="Buy Premium"
        isBusy={pendingRequest === 'buy'}
        onPress={() => sendRequest('buy')}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isBusy={pendingRequest === 'restore'}
        onPress={() => sendRequest('restore')}
      />
    </Column>
  );
}
