import type { DevicePosition, LocationService } from '@/src/services/location';
import { getErrorCode, logBackgroundError } from '../appError';
import { locateDevice } from '../deviceLocation';

export type LocationProblem = 'undetermined' | 'denied' | 'disabled' | 'unavailable';

export interface LocationState {
  position: DevicePosition | null;
  problem: LocationProblem | null;
}

/**
 * Never requests the permission. This runs on each return to the foreground, and on Android a
 * request itself sends the app to the background.
 */
export async function readLocationState(location: LocationService): Promise<LocationState> {
  try {
    const permission = await location.getPermission();
    if (permission === 'undetermined') return { position: null, problem: 'undetermined' };
    const position = await locateDevice({ ...location, requestPermission: async () => permission });
    return { position, problem: null };
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'location_denied') return { position: null, problem: 'denied' };
    if (errorCode === 'location_disabled') return { position: null, problem: 'disabled' };
    logBackgroundError(error);
    return { position: null, problem: 'unavailable' };
  }
}
