import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/services/services';
import { BACKUP_STATE, updateBackupState } from '@/store/commands/backup';
import { useStore } from '@/store/hooks';
import { useToday } from '@/ui/use-today';

import { useForegroundEffect } from '../common/use-foreground-effect';
import { runDailyMaintenance } from './operations';

/** Longer than a launch, and shorter than a visit that only logs an egg. */
const START_DELAY_MS = 2_000;

/** Takes the day's snapshot shortly after launch, a return to the foreground, or midnight. */
export function useAutomaticSnapshots(): void {
  const store = useStore();
  const { files } = useServices();
  const today = useToday();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isRunningRef = useRef(false);

  async function runMaintenance(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    let hasSnapshotFailed = false;
    try {
      await runDailyMaintenance({ store, files });
    } catch {
      hasSnapshotFailed = true;
    }
    isRunningRef.current = false;
    if (hasSnapshotFailed !== store.getDeviceState(BACKUP_STATE).hasSnapshotFailed) {
      await store.execute(updateBackupState, { hasSnapshotFailed });
    }
  }

  function scheduleMaintenance(): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(runMaintenance, START_DELAY_MS);
  }

  useForegroundEffect(scheduleMaintenance);
  const handleNewDay = useEffectEvent(scheduleMaintenance);
  useEffect(() => {
    handleNewDay();
    return () => clearTimeout(timerRef.current);
  }, [today]);
}
