import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file without resolving TypeScript imports, so these repeat src/theme and
// contract/. A test holds them equal.
const scheme = 'quadwire';
const postPathPrefix = '/p/';
const brandBackground = '#0C1015';
const brandAccent = '#ED4956';

if (!/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's URL, got ${JSON.stringify(process.env.EXPO_PUBLIC_API_URL)}`,
  );
}

const bundleId = process.env.APP_BUNDLE_ID || 'app.quadwire';
const linkHost = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL).hostname : undefined;

const calendarPurpose =
  'Quadwire adds the events you choose to your calendar. It never reads your calendar.';

/** App Store Connect requires a purpose string for each API that a library links (ITMS-90683). */
function describeUnusedAccess(resourceName: string): string {
  return `Quadwire doesn't use ${resourceName}, and works fully without this permission.`;
}

const config: ExpoConfig = {
  name: 'Quadwire',
  slug: 'quadwire',
  scheme,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: '2',
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSCalendarsWriteOnlyAccessUsageDescription: calendarPurpose,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: bundleId,
    versionCode: 2,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // Saved posts are for members only, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandBackground,
    },
    // Libraries declare these, but no call that the app makes needs them.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: postPathPrefix }],
          },
        ]
      : undefined,
  },
  plugins: [
    './plugins/with-single-use-launch-intent',
    // Built with Xcode 27, an app without the scene life cycle asserts at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      {
        // Only iOS 16 asks; later versions open the event editor without a permission.
        calendarPermission: calendarPurpose,
        remindersPermission: describeUnusedAccess('your reminders'),
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Quadwire uses the photo you choose for your post.',
        cameraPermission: describeUnusedAccess('the camera'),
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: brandAccent, defaultChannel: 'events' },
    ],
    // The interface is in English, so its layout is not mirrored on right-to-left phones.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: describeUnusedAccess('Face ID') }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: brandBackground },
    ],
  ],
};

export default config;
