import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { DateTimeFieldProps } from './DateTimeField';
import type { GeologyMapProps } from './geologyMap';
import type { SignInButtonProps } from './identity';
import type { LocationService } from './location';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStorage } from './photoStorage';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  privacyPolicyUrl: string;
  SignInButton: ComponentType<SignInButtonProps>;
  /** Takes a profile's `authSubject`. Null where the platform cannot tell. */
  isSignInRevoked: ((authSubject: string) => Promise<boolean>) | null;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** Null in a build without a map access token, where Explore shows a list instead. */
  GeologyMap: ComponentType<GeologyMapProps> | null;
  /** Opens the app's page in the system settings. */
  openSettings: () => void;
  billing: Billing;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  location: LocationService;
  photoPicker: PhotoPicker;
  /** Permanent: holds the photos that were added on this phone, and thumbnails. */
  photoStorage: PhotoStorage;
  /** The system may clear it: holds downloaded full-size photos. */
  photoCache: PhotoStorage;
  sharing: Sharing;
}
