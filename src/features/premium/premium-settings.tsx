import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import type { PurchaseService } from '@/services/purchases';
import { useServices } from '@/services/services';
import { useIsPremium } from '@/store/hooks';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { useOpenScreen } from '../common/use-open-screen';
import { usePurchaseRequest } from './use-purchase-request';

function RestorePurchaseRow({ purchases }: { purchases: PurchaseService }): ReactNode {
  const { pendingRequest, sendRequest } = usePurchaseRequest(purchases);
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchase"
      trailing={null}
      disabled={pendingRequest !== null}
      onPress={() => sendRequest('restore')}
    />
  );
}

export function PremiumSettings(): ReactNode {
  const { purchases } = useServices();
  const isPremium = useIsPremium();
  const openScreen = useOpenScreen();
  return (
    <Card title="Premium">
      <ListRow
        icon={Sparkles}
        title={isPremium ? 'You have Premium' : 'Upgrade'}
        subtitle="More birds, year charts, no ads"
        onPress={() => openScreen('/upgrade')}
      />
      {purchases && <RestorePurchaseRow purchases={purchases} />}
    </Card>
  );
}
