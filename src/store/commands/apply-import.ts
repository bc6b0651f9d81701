import type { ImportContext, ImportPlan } from '@/domain/import/import-plan';
import { Refusal } from '@/domain/refusal';

import { createId } from '../create-id';
import { PREMIUM_STATE } from '../device-state';
import { LAST_IMPORT_STATE, type LastImport } from '../last-import';
import type { StoreReader } from '../reader';
import type { Transaction } from '../transaction';
import { selectFlock } from './flocks';

export interface PreparedImport {
  /** The records against which `plan` was made. */
  context: ImportContext;
  plan: ImportPlan;
}

export function readImportContext(reader: StoreReader): ImportContext {
  return {
    flocks: reader.listRecords('flocks'),
    birds: reader.listRecords('birds'),
    activeFlockId: reader.getSettings().activeFlockId,
    isPremium: reader.getDeviceState(PREMIUM_STATE),
    createdAt: new Date().toISOString(),
    getDay: (flockId, date) => reader.getDay('eggDays', flockId, date),
    createId,
  };
}

function hasSameItems(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Planning yields to the UI, so a tap can change a record that the plan has already read. */
function isPlanCurrent(reader: StoreReader, { context, plan }: PreparedImport): boolean {
  const { flocks, birds, isPremium, getDay } = readImportContext(reader);
  return (
    isPremium === context.isPremium &&
    hasSameItems(flocks, context.flocks) &&
    hasSameItems(birds, context.birds) &&
    plan.dayChanges.every(
      ({ before, after }) => before === (getDay(after.flockId, after.date) ?? null),
    )
  );
}

export function applyImport(
  transaction: Transaction,
  input: PreparedImport & { lastImport: LastImport },
): void {
  if (!isPlanCurrent(transaction, input)) {
    throw new Refusal('invalidInput', 'Your records changed meanwhile. Press Import again.');
  }
  const { newFlocks, newBirds, birdChanges, dayChanges } = input.plan;
  for (const flock of newFlocks) {
    transaction.putRecord('flocks', flock);
    if (!transaction.getSettings().activeFlockId) selectFlock(transaction, flock.id);
  }
  for (const bird of newBirds) transaction.putRecord('birds', bird);
  for (const { after } of birdChanges) transaction.putRecord('birds', after);
  transaction.putDays(
    'eggDays',
    dayChanges.map((change) => change.after),
  );
  transaction.putDeviceState(LAST_IMPORT_STATE, input.lastImport);
}
