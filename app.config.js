const path = require('node:path');

const { version } = require('./package.json');
const UNUSED_ANDROID_PERMISSIONS = require('./plugins/unused-android-permissions');

const APPLICATION_ID = 'app.poultryflocktracker';

/** The colors of `src/ui/theme.tsx` that native views use. */
const NATIVE_COLORS = {
  light: { accent: '#9A4312', background: '#FAF6EE' },
  dark: { accent: '#F2B866', background: '#191511' },
};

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
    // In landscape, a phone's keyboard leaves no room for a form. An iPad still rotates.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      // The only encryption is the system's HTTPS.
      config: { usesNonExemptEncryption: false },
      // `pod install` adds the required-reason APIs that the libraries declare.
      privacyManifests: { NSPrivacyTracking: false },
    },
    android: {
      package: APPLICATION_ID,
      // Without this permission, Android can deliver a reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: '#F5B323',
      },
    },
    // Expo resolves a relative favicon path against the working directory.
    web: { output: 'single', favicon: path.join(__dirname, 'assets', 'favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The iOS 27 SDK requires the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      require.resolve('./plugins/with-android-backup-rules'),
      [require.resolve('./plugins/with-android-theme-colors'), NATIVE_COLORS],
      // The text is English, and a mirrored layout would move chart labels away from their bars.
      ['expo-localization', { supportsRTL: false }],
      require.resolve('./plugins/without-push-entitlement'),
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#F5B323' }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: NATIVE_COLORS.light.background,
          dark: { backgroundColor: NATIVE_COLORS.dark.background },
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
