const { spawnSync } = require('node:child_process');

const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'it.cedo.app';

const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Cedo uses your location to remember where you parked and to show spaces near you.',
    NSCameraUsageDescription:
      'Take a photo of where you parked to find your car again. It stays on this phone.',
    NSPhotoLibraryUsageDescription:
      'Choose a photo of where you parked to find your car again. It stays on this phone.',
    NSLocalNetworkUsageDescription: 'Cedo connects to its server when that is on your network.',
  },
  it: {
    NSLocationWhenInUseUsageDescription:
      'Cedo usa la tua posizione per ricordare dove hai parcheggiato e mostrarti i posti vicini.',
    NSCameraUsageDescription:
      'Scatta una foto del parcheggio per ritrovare l’auto. Resta su questo telefono.',
    NSPhotoLibraryUsageDescription:
      'Scegli una foto del parcheggio per ritrovare l’auto. Resta su questo telefono.',
    NSLocalNetworkUsageDescription: 'Cedo si collega al suo server quando è sulla tua rete.',
  },
};

function getCommitHash() {
  const { stdout } = spawnSync('git', ['rev-parse', '--short', 'HEAD'], { encoding: 'utf8' });
  return stdout?.trim() || undefined;
}

module.exports = () => ({
  name: 'Cedo',
  slug: 'cedo',
  version,
  scheme: 'cedo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, it: { ios: USAGE_DESCRIPTIONS.it } },
  extra: { commitHash: getCommitHash() },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...USAGE_DESCRIPTIONS.en, CFBundleAllowMixedLocalizations: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    // A backup would copy stays, notes and photos off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2F276A' },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#512DA8', defaultChannel: 'reminders' },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F7F6FA',
        dark: { backgroundColor: '#161328' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
});
