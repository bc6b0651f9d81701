import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

/** Lists the modules of a platform's release bundles, from their source maps. */
function listBundledSources(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release bundle contains the app`, () => {
    assert.ok(listBundledSources(platform).includes('/src/features/shell/egg-button.tsx'));
  });

  test(`the ${platform} release bundle contains no development module`, () => {
    const developmentSources = listBundledSources(platform).filter((source) =>
      /^\/(dev|test|bench|scripts)\//.test(source),
    );
    assert.deepEqual(developmentSources, []);
  });
}
