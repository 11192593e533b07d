import type { DevicePosition, LocationService } from '@/src/services/location';
import { logBackgroundError } from '../appError';
import { readPosition } from '../deviceLocation';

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
    if (!(await location.isEnabled())) return { position: null, problem: 'disabled' };
    if (permission === 'denied') return { position: null, problem: 'denied' };
    return { position: await readPosition(location), problem: null };
  } catch (error) {
    logBackgroundError(error);
    return { position: null, problem: 'unavailable' };
  }
}
