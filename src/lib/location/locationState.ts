import type { DevicePosition, LocationService } from '@/src/services/location';
import { logBackgroundError } from '../appError';
import { readPosition } from './deviceLocation';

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
