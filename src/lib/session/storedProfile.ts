import { z } from 'zod';
import type { Profile } from '../api/generated/types.gen';
import { zProfile } from '../api/generated/zod.gen';
import { writePendingDecision } from '../consentQueue';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';
import { buildAgreement } from '../queries/profile';

const STORAGE_KEY = 'session/profile';

const profileV1Schema = z.object({
  profile: zProfile.omit({ consentVersion: true }),
  isConsentPending: z.boolean(),
});

export function writeStoredProfile(profile: Profile): Promise<void> {
  return writeValue(STORAGE_KEY, profile);
}

export function deleteStoredProfile(): Promise<void> {
  return deleteValue(STORAGE_KEY);
}

/** The server dropped every consent of version 1. An unsent one was given to the stored provider. */
async function migrateProfile(): Promise<Profile | undefined> {
  const storedValue = await readValue(STORAGE_KEY, profileV1Schema);
  if (!storedValue) return undefined;
  const profile = { ...storedValue.profile, hasAiConsent: false, consentVersion: 0 };
  if (storedValue.isConsentPending) {
    await writePendingDecision(profile.id, buildAgreement(profile));
    await writeStoredProfile(profile);
  }
  return profile;
}

export async function readStoredProfile(): Promise<Profile | undefined> {
  return (await readValue(STORAGE_KEY, zProfile)) ?? migrateProfile();
}
