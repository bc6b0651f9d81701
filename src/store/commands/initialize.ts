import { DEFAULT_FLOCK_NAME } from '@/domain/schemas/flock';
import type { Settings } from '@/domain/schemas/settings';

import type { DeviceStateKey } from '../device-state';
import type { Transaction } from '../transaction';
import { addFlock } from './flocks';
import { updateSettings } from './settings';

export const INITIALIZED_STATE: DeviceStateKey<boolean> = {
  rowId: 'device/initialized',
  defaultValue: false,
};

/** On a fresh install, stores `regionSettings` and creates the default flock. Runs once. */
export function initializeInstall(
  transaction: Transaction,
  regionSettings: Partial<Settings>,
): void {
  if (transaction.getDeviceState(INITIALIZED_STATE)) return;
  transaction.putDeviceState(INITIALIZED_STATE, true);
  if (transaction.listRecords('flocks').length > 0) return;
  updateSettings(transaction, regionSettings);
  addFlock(transaction, DEFAULT_FLOCK_NAME);
}
