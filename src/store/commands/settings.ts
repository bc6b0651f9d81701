import { settingsSchema, type Settings } from '@/domain/schemas/settings';
import { validateInput } from '@/domain/validation';

import { PREMIUM_STATE, type DeviceStateKey } from '../device-state';
import type { Transaction } from '../transaction';

export function updateSettings(transaction: Transaction, changes: Partial<Settings>): void {
  const settings = { ...transaction.getSettings(), ...changes };
  transaction.putSettings(validateInput(settingsSchema, settings, null));
}

export function setPremium(transaction: Transaction, isPremium: boolean): void {
  transaction.putDeviceState(PREMIUM_STATE, isPremium);
}

export function setDeviceState<Value>(
  transaction: Transaction,
  { key, value }: { key: DeviceStateKey<Value>; value: Value },
): void {
  transaction.putDeviceState(key, value);
}
