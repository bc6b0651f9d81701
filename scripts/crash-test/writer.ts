import { writeSync } from 'node:fs';

import { logEgg } from '@/store/commands/eggs';
import { openStore } from '@/store/open-store';

import { createNodePersister, openNodeConnection } from '../node-sqlite';

const MAX_EGG_COUNT = 5_000;

/** Logs eggs until it is killed, and writes one byte to stdout after each confirmation. */
async function logEggs(databasePath: string): Promise<void> {
  const store = await openStore(openNodeConnection(databasePath), createNodePersister);
  for (let count = 0; count < MAX_EGG_COUNT; count++) {
    const result = await store.execute(logEgg, undefined);
    if (!result.ok) throw result.refusal;
    writeSync(process.stdout.fd, '.');
  }
}

void logEggs(process.argv[2] ?? '');
