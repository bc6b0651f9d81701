import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileModsAsync } from 'expo/config-plugins';

import withAndroidBackupRules from '../../../plugins/with-android-backup-rules';
import { createTemporaryDirectory } from '../../support/store';

const MANIFEST = '<manifest><application android:name=".MainApplication"/></manifest>';

/** Runs the plugin on a minimal project, and returns the XML resource that `attribute` names. */
async function generateRules(attribute: string) {
  const projectRoot = createTemporaryDirectory();
  const mainDirectory = join(projectRoot, 'android/app/src/main');
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(join(mainDirectory, 'AndroidManifest.xml'), MANIFEST);

  const config = withAndroidBackupRules({ name: 'app', slug: 'app' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });

  const manifest = readFileSync(join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  const [, resourcePath] = new RegExp(`android:${attribute}="@(.+?)"`).exec(manifest);
  return readFileSync(join(mainDirectory, 'res', `${resourcePath}.xml`), 'utf8');
}

describe.each(['fullBackupContent', 'dataExtractionRules'])('%s', (attribute) => {
  test('excludes photos and snapshots', async () => {
    const rules = await generateRules(attribute);
    expect(rules).toContain('<exclude domain="file" path="photos"/>');
    expect(rules).toContain('<exclude domain="file" path="snapshots"/>');
  });

  test('leaves the database in the backup', async () => {
    expect(await generateRules(attribute)).not.toMatch(/SQLite|<include/);
  });
});
