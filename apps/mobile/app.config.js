const { dirname } = require('node:path');

const { version } = require('./package.json');

const appId = process.env.APP_ID ?? 'com.golfimprovement.app';

const BRAND_COLOR = '#0D3323';

const cameraPermission = 'The camera films your swing, and photographs scorecards and lesson notes.';
const microphonePermission = 'The microphone records your round recaps and the sound of your swing videos.';
const photoLibraryPermission = 'Choose swing videos, scorecards and lesson notes from your photos.';
const locationPermission = 'Your location marks where a course is and finds courses near you.';

/** Declares a kind of data that is linked to the account and never used for tracking. */
function declareCollectedData(dataType, purposes = ['AppFunctionality']) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: purposes.map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  };
}

function declareAccessedApi(category, reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    declareCollectedData('AudioData'),
    declareCollectedData('CrashData'),
    declareCollectedData('DeviceID', ['AppFunctionality', 'Analytics']),
    declareCollectedData('EmailAddress'),
    declareCollectedData('Fitness'),
    declareCollectedData('Health'),
    declareCollectedData('Name'),
    declareCollectedData('OtherUserContent'),
    declareCollectedData('PhotosorVideos'),
    declareCollectedData('PreciseLocation'),
    declareCollectedData('ProductInteraction', ['Analytics']),
    declareCollectedData('PurchaseHistory', ['AppFunctionality', 'Analytics']),
    declareCollectedData('UserID', ['AppFunctionality', 'Analytics']),
  ],
  // The reasons in the native libraries' own manifests.
  NSPrivacyAccessedAPITypes: [
    declareAccessedApi('DiskSpace', ['85F4.1', 'E174.1']),
    declareAccessedApi('FileTimestamp', ['0A2A.1', '3B52.1', 'C617.1']),
    declareAccessedApi('SystemBootTime', ['35F9.1']),
    declareAccessedApi('UserDefaults', ['CA92.1']),
  ],
};

// Asset paths are absolute, so that another Expo project can spread this configuration.
/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Golf Improvement',
  slug: 'golf-improvement',
  owner: process.env.EAS_OWNER,
  version,
  scheme: 'golfimprovement',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // react-native-image-picker has no plugin.
    infoPlist: { NSPhotoLibraryUsageDescription: photoLibraryPermission },
    privacyManifests,
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A cloud backup would keep injuries and chat after the account is deleted.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-foreground.png'),
      backgroundImage: require.resolve('./assets/adaptive-background.png'),
      monochromeImage: require.resolve('./assets/adaptive-monochrome.png'),
    },
    // The project template and expo-file-system add these. The system's photo picker needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['@bacons/apple-targets', { root: `${dirname(require.resolve('./package.json'))}/targets` }],
    '@react-native-community/datetimepicker',
    [
      '@siteed/audio-studio',
      {
        enableBackgroundAudio: false,
        enableDeviceDetection: false,
        enableNotifications: false,
        enablePhoneStateHandling: false,
        iosConfig: { microphoneUsageDescription: microphonePermission },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    'expo-font',
    'expo-iap',
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationPermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: '#14532D' }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: require.resolve('./assets/splash.png'), imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    'expo-sqlite',
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
  ],
};
