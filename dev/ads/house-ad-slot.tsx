import type { AdSlot } from '@/services/ads';
// TODO: implement.
export const houseAdSlot: AdSlot = {};
