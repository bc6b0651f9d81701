export interface PurchaseStatus {
  isPremium: boolean;
  /** The price as the app store formats it, such as "£4.99". */
  displayPrice: string;
}

export type PurchaseErrorReason = 'cancelled' | 'refused' | 'unreachable';

/** A request that produced no entitlement. The app keeps its stored entitlement. */
export class PurchaseError extends Error {
  readonly reason: PurchaseErrorReason;

  constructor(reason: PurchaseErrorReason) {
    super(`Purchase request failed with reason "${reason}".`);
    this.name = 'PurchaseError';
    this.reason = reason;
  }
}

/**
 * The one-time premium purchase. A method resolves only with the app store's own answer, because
 * `isPremium: false` revokes premium. In every other case it rejects with a `PurchaseError`.
 */
export interface PurchaseService {
  /** Called on each launch, so it must not show a sign-in prompt. */
  getPrice(): Promise<PurchaseStatus>;
  buy(): Promise<PurchaseStatus>;
  restore(): Promise<PurchaseStatus>;
}
