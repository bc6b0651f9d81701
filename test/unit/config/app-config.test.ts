import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../../package.json';

let nativeConfig;

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('Android requests only the permissions that the app uses', () => {
  const declarations = nativeConfig.android.manifest.manifest['uses-permission'].map(
    (element) => element.$,
  );
  const permissions = new Set(listLibraryPermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of declarations) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    // expo-image-picker requires this for the camera on Android 9 and earlier.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS describes only the permissions that the app uses', () => {
  const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-client adds this key, and removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has no push or other entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test('iOS declares that the app uses only exempt encryption', () => {
  expect(nativeConfig.ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
});

test.each([
  ['colors', '#9A4312'],
  ['colorsNight', '#F2B866'],
])('the Android theme resolves its accent in %s to %s', (resourceName, expectedColor) => {
  const findByName = (elements, name) => elements.find((element) => element.$.name === name);
  const theme = findByName(nativeConfig.android.styles.resources.style, 'AppTheme');
  const colorName = findByName(theme.item, 'colorAccent')._.replace('@color/', '');
  const colors = nativeConfig.android[resourceName].resources.color;
  expect(findByName(colors, colorName)._).toBe(expectedColor);
});

test('iOS uses the scene life cycle', () => {
  expect(nativeConfig.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});
