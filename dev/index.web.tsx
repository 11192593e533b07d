import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppRoot } from '@/src/AppRoot';
import { systemPhotoPicker } from '@/src/services/photoPicker';
import type { Services } from '@/src/services/services';
import { BrowserDateTimeField } from './browser/BrowserDateTimeField';
import { browserConnectivity } from './browser/connectivity';
import { sampleLocation } from './browser/location';
import { MapLibreMap } from './browser/MapLibreMap';
import { PhoneFrame } from './browser/PhoneFrame';
import { createBrowserPhotoStorage } from './browser/photoStorage';
import { browserSharing } from './browser/sharing';
import { browserTokenStorage } from './browser/tokenStorage';
import { getDevSettings } from './devSettings';
import { DevSignInButton } from './DevSignInButton';
import { fakeBilling } from './fakeBilling';

// react-native-web lacks this method.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

const settings = getDevSettings(window.location.hostname);

const services: Services = {
  ...settings,
  // The end-to-end tests point the preview at their own server.
  apiUrl: localStorage.getItem('dev/apiUrl') ?? settings.apiUrl,
  SignInButton: DevSignInButton,
  isSignInRevoked: null,
  DateTimeField: BrowserDateTimeField,
  billing: fakeBilling,
  // "none" simulates a build without a Mapbox access token.
  GeologyMap: localStorage.getItem('dev/map') === 'none' ? null : MapLibreMap,
  openSettings: () => window.alert('On a phone, this opens the system settings.'),
  tokenStorage: browserTokenStorage,
  connectivity: browserConnectivity,
  location: sampleLocation,
  photoPicker: {
    ...systemPhotoPicker,
    clearCache: async (pickedUris) => pickedUris.forEach((uri) => URL.revokeObjectURL(uri)),
  },
  photoStorage: createBrowserPhotoStorage('handlens-documents'),
  photoCache: createBrowserPhotoStorage('handlens-cache'),
  sharing: browserSharing,
};

function PreviewApp(): ReactElement {
  return (
    <PhoneFrame>
      <AppRoot services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(PreviewApp);
