import { runTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { rejectStaleEdit } from '../http/staleEdit.js';
import { grantConsent, hasModelConsent, withdrawConsent } from './consent.js';
import { lockProfile, selectProfile, updateDisplayName } from './profileQueries.js';
import { countRemainingScans, getQuotaResetTime, QUICK_SCAN_LIMIT } from './scanQuota.js';
import type { Profile, ProfileUpdate } from './schemas.js';

const DEFAULT_DISPLAY_NAME = 'Field Geologist';

export async function getProfile(
  { pool, getCurrentTime, visionModel }: Dependencies,
  userId: string,
): Promise<Profile> {
  const now = getCurrentTime();
  const { consentProviderName, ...profile } = await selectProfile(pool, userId);
  return {
    ...profile,
    displayName: profile.displayName ?? DEFAULT_DISPLAY_NAME,
    quickScanLimit: QUICK_SCAN_LIMIT,
    quickScansRemaining: await countRemainingScans(pool, userId, now),
    quickScansResetAt: getQuotaResetTime(now).toISOString(),
    hasAiConsent: hasModelConsent({ consentProviderName }, visionModel.providerName),
    modelProviderName: visionModel.providerName,
  };
}

export function updateProfile(
  { pool, visionModel }: Dependencies,
  userId: string,
  update: ProfileUpdate,
): Promise<void> {
  const { displayName, expectedDisplayName, hasAiConsent } = update;
  return runTransaction(pool, async (transaction) => {
    const profile = await lockProfile(transaction, userId);
    if (displayName) {
      const stored = profile.displayName ?? DEFAULT_DISPLAY_NAME;
      rejectStaleEdit('displayName', {
        stored,
        expected: expectedDisplayName,
        updated: displayName,
      });
      await updateDisplayName(transaction, userId, displayName);
    }
    if (hasAiConsent) await grantConsent(transaction, profile, update, visionModel.providerName);
    if (hasAiConsent === false) await withdrawConsent(transaction, userId);
  });
}
