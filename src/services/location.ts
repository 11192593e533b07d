import * as Location from 'expo-location';

export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyMeters: number | null;
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isEnabled(): Promise<boolean>;
  /** May never settle; use locateDevice, which adds a timeout. */
  getPosition(): Promise<DevicePosition>;
}

export const phoneLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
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
