import type { PurchaseService } from '@/services/purchases';
// TODO: implement.
export const simulatedPurchaseService: PurchaseService = {};
