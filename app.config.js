const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.poultryflocktracker';

/** Libraries and Expo's template declare these. The system pickers need no storage permission. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

/**
 * The dev project in `dev/` shares this config, so asset paths are relative to `projectRoot`.
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createConfig({ projectRoot }) {
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Flock Tracker',
    slug: 'poultry-flock-tracker',
    scheme: 'flocktracker',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      // Without this permission, Android can deliver a reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
        backgroundColor: '#F5B323',
      },
    },
    // Expo resolves a relative favicon path against the working directory.
    web: { output: 'single', favicon: path.join(__dirname, 'assets', 'favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      require.resolve('./plugins/with-android-backup-rules'),
      require.resolve('./plugins/without-push-entitlement'),
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#F5B323' }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: '#FAF6EE',
          dark: { backgroundColor: '#191511' },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'The camera takes the photos you add to birds, chicks and health records.',
          photosPermission: 'You choose the photos to add to birds, chicks and health records.',
          microphonePermission: false,
        },
      ],
    ],
    extra: {
      openWeatherApiKey: process.env.OPENWEATHER_API_KEY,
      openWeatherApiVersion: process.env.OPENWEATHER_API_VERSION ?? '4.0',
      isPremiumIncluded: process.env.PREMIUM_INCLUDED === 'true',
    },
  };
};
