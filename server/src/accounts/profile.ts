import { countRemainingScans, getQuotaResetTime, QUICK_SCAN_LIMIT } from './scanQuota.js';
import type { Dependencies } from '../dependencies.js';
import { selectProfile } from './profileQueries.js';
import type { Profile } from './schemas.js';

const DEFAULT_DISPLAY_NAME = 'Field Geologist';

export async function getProfile(
  { pool, getCurrentTime, visionModel }: Dependencies,
  userId: string,
): Promise<Profile> {
  const now = getCurrentTime();
  const profile = await selectProfile(pool, userId);
  return {
    ...profile,
    displayName: profile.displayName ?? DEFAULT_DISPLAY_NAME,
    quickScanLimit: QUICK_SCAN_LIMIT,
    quickScansRemaining: await countRemainingScans(pool, userId, now),
    quickScansResetAt: getQuotaResetTime(now).toISOString(),
    modelProviderName: visionModel.providerName,
  };
}
