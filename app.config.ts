// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { privacyManifests } from './config/privacyManifest';
import { withAsyncStorageSize } from './config/withAsyncStorageSize';
import { withIosSourceMap } from './config/withIosSourceMap';
import { withLargeHeap } from './config/withLargeHeap';

const APPLICATION_ID = 'app.handlens.mobile';
const BACKGROUND_COLOR = '#000000';

const config: ExpoConfig = {
  name: 'Handlens',
  slug: 'handlens',
  scheme: 'handlens',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    privacyManifests,
    infoPlist: {
      // Plain HTTP is allowed only on the local network, where a development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // A backup holds the photos of drafts, so it must hold the drafts too.
      RCTAsyncStorageExcludeFromBackup: false,
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The system photo picker needs no permission to read media.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-iap',
    '@rnmapbox/maps',
    // An app that is built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/logo.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Handlens uses the camera to photograph rocks and other evidence.',
        photosPermission: 'Handlens opens the photos that you choose for an investigation.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Handlens uses your location to show the mapped geology around you and to record where you took a photo.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location always links the motion API, so App Store Connect requires this text.
        motionUsagePermission:
          'Handlens does not read your motion activity. Its location library includes this ability, and never uses it.',
      },
    ],
  ],
};

export default withIosSourceMap(withAsyncStorageSize(withLargeHeap(config)));
