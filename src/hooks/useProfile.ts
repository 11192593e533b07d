import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import type { Profile } from '@/src/lib/api/generated/types.gen';

/** Returns the last known profile. Consent that has not been sent yet counts as given. */
export function useProfile(): Profile {
  const { profile, isConsentPending } = useStore(useAccount().profileStore.state);
  return isConsentPending ? { ...profile, hasAiConsent: true } : profile;
}
