import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { createPhoneConnectivity } from './connectivity';
import { SystemDateTimeField } from './DateTimeField';
import { phoneLocation } from './location';
import { createMapboxMap } from './mapbox/MapboxMap';
import { systemPhotoPicker } from './photoPicker';
import { createFilePhotoStorage } from './photoStorage';
import type { Services } from './services';
import { createPhoneSharing } from './sharing';
import { secureTokenStorage } from './tokenStorage';

type PhoneServices = Omit<Services, 'apiUrl' | 'privacyPolicyUrl' | 'SignInButton' | 'billing'>;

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
