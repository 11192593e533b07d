import type { DevicePosition, LocationService } from '@/src/services/location';
import { AppError } from '../appError';

const POSITION_TIMEOUT_MS = 20_000;

/** Reads the position with a timeout. The permission must already be granted. */
export function readPosition(location: LocationService): Promise<DevicePosition> {
  return new Promise((resolve, reject) => {
    function rejectAsUnavailable(cause?: unknown): void {
      reject(new AppError('location_unavailable', 'getPosition failed or timed out.', { cause }));
    }
    const timer = setTimeout(rejectAsUnavailable, POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, rejectAsUnavailable);
  });
}

/** Asks for permission if needed. Rejects with an AppError whose code names the obstacle. */
export async function locateDevice(location: LocationService): Promise<DevicePosition> {
  if (!(await location.isEnabled())) {
    throw new AppError('location_disabled', 'Location services are disabled.');
  }
  const permission = await location.requestPermission();
  if (permission !== 'granted') {
    const code = permission === 'denied' ? 'location_denied' : 'location_not_granted';
    throw new AppError(code, `The location permission is ${permission}.`);
  }
  return readPosition(location);
}
