/** Identifies a value that belongs to this installation. A backup neither holds nor changes it. */
export interface DeviceStateKey<Value> {
  /** The row id in the `settings` table. */
  rowId: `device/${string}`;
  defaultValue: Value;
}

/** The last entitlement that `PurchaseService` reported. */
export const PREMIUM_STATE: DeviceStateKey<boolean> = {
  rowId: 'device/premium',
  defaultValue: false,
};
