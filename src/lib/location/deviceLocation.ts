import type { DevicePosition, LocationService } from '@/src/services/location';
import { AppError, logBackgroundError } from '../appError';

const POSITION_TIMEOUT_MS = 20_000;

/** Reads the position with a timeout. The permission must already be granted. */
function readPosition(location: LocationService): Promise<DevicePosition> {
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

export type LocationErrorCode = 'undetermined' | 'denied' | 'disabled' | 'unavailable';

export interface LocationState {
  position: DevicePosition | null;
  errorCode: LocationErrorCode | null;
}

/**
 * Never requests the permission. This runs on each return to the foreground, and on Android a
 * request itself sends the app to the background.
 */
export async function readLocationState(location: LocationService): Promise<LocationState> {
  try {
    const permission = await location.getPermission();
    if (permission === 'undetermined') return { position: null, errorCode: 'undetermined' };
    if (!(await location.isEnabled())) return { position: null, errorCode: 'disabled' };
    if (permission === 'denied') return { position: null, errorCode: 'denied' };
    return { position: await readPosition(location), errorCode: null };
  } catch (error) {
    logBackgroundError(error);
    return { position: null, errorCode: 'unavailable' };
  }
}
