import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { memoize } from '@/domain/memoize';

const BUILDS = {
  dev: { scriptName: 'build:dev', outputDirectory: 'dev/dist' },
  release: { scriptName: 'build', outputDirectory: 'dist' },
};

/** Builds an entry once, serves it until the process exits, and resolves to its URL. */
export const serveBuild = memoize(async (entry: keyof typeof BUILDS): Promise<string> => {
  const { scriptName, outputDirectory } = BUILDS[entry];
  const env = { ...process.env, OPENWEATHER_API_KEY: '', PREMIUM_INCLUDED: '' };
  execSync(`npm run ${scriptName}`, { env, stdio: 'pipe' });
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
