import { useRef, useState } from 'react';

import {
  PurchaseError,
  type PurchaseErrorReason,
  type PurchaseService,
} from '@/services/purchases';
import { setPremium } from '@/store/commands/settings';
import { useToast } from '@/ui/toast';

import { useRunCommand } from '../common/use-run-command';

type PurchaseRequest = 'buy' | 'restore';

const RESULT_MESSAGES: Record<PurchaseRequest, { owned: string; notOwned: string }> = {
  buy: { owned: 'Premium unlocked. Thank you!', notOwned: 'The purchase wasn’t completed.' },
  restore: { owned: 'Premium restored', notOwned: 'No purchase was found for this store account.' },
};

const ERROR_MESSAGES: Record<PurchaseErrorReason, string> = {
  cancelled: 'Cancelled. Nothing has changed.',
  refused: 'The store refused the purchase. Check your payment details there.',
  unreachable: 'The store can’t be reached. Try again when you’re online.',
};

interface PurchaseRequester {
  pendingRequest: PurchaseRequest | null;
  /** Stores the entitlement and reports the outcome in a toast. Ignored while a request is pending. */
  sendRequest(request: PurchaseRequest): Promise<void>;
}

export function usePurchaseRequest(purchases: PurchaseService): PurchaseRequester {
  const runCommand = useRunCommand();
  const showToast = useToast();
  const [pendingRequest, setPendingRequest] = useState<PurchaseRequest | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function sendRequest(request: PurchaseRequest): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingRequest(request);
    try {
      const { isPremium } = await purchases[request]();
      const { owned, notOwned } = RESULT_MESSAGES[request];
      await runCommand(setPremium, isPremium, isPremium ? owned : notOwned);
    } catch (error) {
      const reason = error instanceof PurchaseError ? error.reason : 'unreachable';
      showToast({ message: ERROR_MESSAGES[reason] });
    } finally {
      isPendingRef.current = false;
      setPendingRequest(null);
    }
  }

  return { pendingRequest, sendRequest };
}
