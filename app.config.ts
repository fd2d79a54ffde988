import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.splitline';
const CANVAS_COLOR = '#000000';

const LOCATION_USAGE =
  'Splitline uses your location during a race or workout to show your pace and distance. No route is stored.';
const BLUETOOTH_USAGE = 'Splitline uses Bluetooth to read your heart-rate strap.';

/** Backup and the coach send these types to the operator's Firebase project. Nothing is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'Fitness',
  'Health',
  'OtherUserContent',
  'PurchaseHistory',
  'OtherDataTypes',
];

/** The reasons for the restricted APIs that React Native, AsyncStorage and Expo's modules call. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Splitline',
  slug: 'splitline',
  scheme: 'splitline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // Speech and the strap continue with the screen locked. The location plugin adds its own mode.
    infoPlist: { UIBackgroundModes: ['audio', 'bluetooth-central'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-monochrome.png',
      backgroundColor: CANVAS_COLOR,
    },
    permissions: [
      // Declared here so that the Bluetooth plugin does not limit them to Android 11 and earlier.
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Without it, the alert at the end of a timed step can arrive minutes late.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries and the project template declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageLimit',
    '@bacons/apple-targets',
    'expo-iap',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: CANVAS_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9DEC2C' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-manager',
      { bluetoothAlwaysPermission: BLUETOOTH_USAGE, neverForLocation: true },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Splitline reads your heart rate and running distance on your watch during a race or workout.',
        NSHealthUpdateUsageDescription: 'Splitline saves your finished workouts to Health.',
        background: false,
      },
    ],
  ],
};

export default config;
