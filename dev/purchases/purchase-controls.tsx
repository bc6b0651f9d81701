import type { ReactNode } from 'react';

import { Button } from '@/ui/button';
import { Field } from '@/ui/form/field';
import { useToast } from '@/ui/toast';

import { DevFlagSwitch } from '../panel/dev-flag-switch';
import { setDevFlag } from '../panel/dev-flags';

export function PurchaseControls(): ReactNode {
  const showToast = useToast();

  function refundPurchase(): void {
    setDevFlag('isBoughtOnThisDevice', false);
    showToast({ message: 'Refunded. The app finds out on its next launch or restore.' });
  }

  return (
    <Field label="Simulated store">
      <DevFlagSwitch flag="isBoughtOnAnotherDevice" label="Bought on another device" />
      <DevFlagSwitch flag="isPurchaseCancelled" label="Buyer cancels" />
      <DevFlagSwitch flag="isPurchaseRefused" label="Store refuses" />
      <DevFlagSwitch flag="isStoreUnreachable" label="Store unreachable" />
      <Button label="Simulate a refund" variant="secondary" onPress={refundPurchase} />
    </Field>
  );
}
