import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.secondscreen.companion';
const DARKEST_GREEN = '#1B5E20';
const CAMERA_REASON = 'The camera reads hauling contracts off your screen. No picture is kept.';

// Android installs an update only if this has not fallen, so it follows the version: 1.2.3 is 10203.
const BUILD_NUMBER = version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0);

const config: ExpoConfig = {
  name: 'Second Screen',
  slug: 'second-screen',
  scheme: 'secondscreen',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Flight controls and the journal connect to the bridge on your PC.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: DARKEST_GREEN },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        // The barcode scanner is Google's ML Kit, which reports usage. The prebuilt library has it
        // whatever this says, so package.json has expo-camera built from source.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA_REASON, photosPermission: false, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        // The link to the bridge is ws:// with its own encryption inside.
        android: { usesCleartextTraffic: true },
        // Without it, an app built with Xcode 27 crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/android-release',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: DARKEST_GREEN },
    ],
  ],
};

export default config;
