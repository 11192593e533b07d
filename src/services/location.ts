import * as Location from 'expo-location';

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyMeters: number | null;
}

/** "undetermined": a request shows the system's prompt. "denied": only Settings can grant it. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isEnabled(): Promise<boolean>;
  /** May never settle; use locateDevice, which adds a timeout. */
  getPosition(): Promise<DevicePosition>;
}

/** Android reports an expired "Only this time" grant as denied, with `canAskAgain`. */
function readPermission({ granted, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const phoneLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(readPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(readPermission),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // With network location off, Android would show a dialog on every poll. GPS is sufficient.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
  },
};
