import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createPhoneConnectivity } from './services/connectivity';
import { SystemDateTimeField } from './services/DateTimeField';
import { phoneLocation } from './services/location';
import { createMapboxMap } from './services/mapbox/MapboxMap';
import { systemPhotoPicker } from './services/photoPicker';
import { createFilePhotoStorage } from './services/photoStorage';
import type { Services } from './services/services';
import { createPhoneSharing } from './services/sharing';
import { secureTokenStorage } from './services/tokenStorage';

type PhoneServices = Omit<
  Services,
  'apiUrl' | 'privacyPolicyUrl' | 'SignInButton' | 'isSignInRevoked' | 'billing'
>;

/** Returns the services that are the same in a release and in a development build. */
export function createPhoneServices(): PhoneServices {
  return {
    DateTimeField: SystemDateTimeField,
    GeologyMap: createMapboxMap(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN),
    openSettings: () => Linking.openSettings(),
    tokenStorage: secureTokenStorage,
    connectivity: createPhoneConnectivity(),
    location: phoneLocation,
    photoPicker: systemPhotoPicker,
    photoStorage: createFilePhotoStorage(Paths.document),
    photoCache: createFilePhotoStorage(Paths.cache),
    sharing: createPhoneSharing(),
  };
}
