import { useEffect } from 'react';

import { useServices } from '@/services/services';
import { useStore } from '@/store/hooks';

import { checkEntitlement } from './check-entitlement';

/** Checks the entitlement once per launch. */
export function useEntitlementCheck(): void {
  const store = useStore();
  const { purchases } = useServices();
  useEffect(() => {
    if (purchases) void checkEntitlement(store, purchases);
  }, [store, purchases]);
}
