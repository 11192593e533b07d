import * as Location from 'expo-location';
import { locateDevice } from '@/src/lib/location/deviceLocation';
import { phoneLocation } from '@/src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: -33.45, longitude: -70.05, accuracy: 8 },
  })),
}));

const nativeLocation = jest.mocked(Location);

test('the position keeps its signs and its accuracy', async () => {
  expect(await locateDevice(phoneLocation)).toEqual({
    lat: -33.45,
    lon: -70.05,
    accuracyMeters: 8,
  });
});

test('reading the permission shows no prompt', async () => {
  expect(await phoneLocation.getPermission()).toBe('undetermined');
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('an expired one-time grant on Android is undetermined', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await phoneLocation.getPermission()).toBe('undetermined');
});

test('reading the position shows no Android settings dialog', async () => {
  await phoneLocation.getPosition();

  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

test('a denied prompt rejects with location_denied', async () => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  await expect(locateDevice(phoneLocation)).rejects.toMatchObject({ code: 'location_denied' });
});

test('disabled services reject with location_disabled', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  await expect(locateDevice(phoneLocation)).rejects.toMatchObject({ code: 'location_disabled' });
});

test('a failed fix rejects with location_unavailable', async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValueOnce(new Error('kCLErrorDomain 0'));

  await expect(locateDevice(phoneLocation)).rejects.toMatchObject({ code: 'location_unavailable' });
});

test('a declined prompt that can be shown again rejects with location_not_granted', async () => {
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  await expect(locateDevice(phoneLocation)).rejects.toMatchObject({ code: 'location_not_granted' });
});
