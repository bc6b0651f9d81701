import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { countEggs } from '@/domain/eggs';
import { openStore } from '@/store/open-store';

import { createNodePersister, openNodeConnection } from '../node-sqlite';

const DEFAULT_KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 30;

/** Kills a writer at a random time after its first confirmation. Returns its confirmation count. */
async function runAndKillWriter(databasePath: string): Promise<number> {
  const writer = spawn(
    process.execPath,
    ['--import', 'tsx', join(__dirname, 'writer.ts'), databasePath],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  let confirmedCount = 0;
  writer.stdout.on('data', (chunk: Buffer) => (confirmedCount += chunk.length));
  writer.stdout.once('data', () =>
    setTimeout(() => writer.kill('SIGKILL'), Math.random() * MAX_KILL_DELAY_MS),
  );
  const [exitCode, signal] = await once(writer, 'close');
  if (signal !== 'SIGKILL')
    throw new Error(`The writer exited with code ${exitCode} before the kill.`);
  return confirmedCount;
}

async function countStoredEggs(databasePath: string): Promise<number> {
  const store = await openStore(openNodeConnection(databasePath), createNodePersister);
  const eggCount = countEggs(store.listDays('eggDays'));
  await store.close();
  return eggCount;
}

async function runCrashTest(killCount: number): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'flock-crash-'));
  let totalConfirmedCount = 0;
  for (let killIndex = 0; killIndex < killCount; killIndex++) {
    const databasePath = join(directory, `${killIndex}.db`);
    const confirmedCount = await runAndKillWriter(databasePath);
    const storedCount = await countStoredEggs(databasePath);
    // The kill can fall between a commit and its confirmation, which leaves one extra egg.
    if (storedCount !== confirmedCount && storedCount !== confirmedCount + 1) {
      throw new Error(
        `Kill ${killIndex}: confirmedCount is ${confirmedCount}, but storedCount is ${storedCount}.`,
      );
    }
    totalConfirmedCount += confirmedCount;
  }
  rmSync(directory, { recursive: true });
  console.log(`${killCount} kills, ${totalConfirmedCount} confirmed eggs, none lost.`);
}

void runCrashTest(Number(process.argv[2] ?? DEFAULT_KILL_COUNT));
