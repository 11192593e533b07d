import { QueryObserver, useQuery, type DefinedInitialDataOptions } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount, type Account } from '@/src/context/AccountContext';
import { getAccount, updateAccount } from '../api/accounts';
import type { Profile, ProfileUpdate } from '../api/generated/types.gen';
import { isRetryable, logBackgroundError } from '../appError';
import type { ConsentDecision } from '../consentQueue';

export const PROFILE_QUERY_KEY = ['profile'];

type ProfileAccount = Pick<Account, 'api' | 'queryClient' | 'initialProfile'>;

function getProfileQuery({
  api,
  initialProfile,
}: ProfileAccount): DefinedInitialDataOptions<Profile> {
  return {
    queryKey: PROFILE_QUERY_KEY,
    initialData: initialProfile,
    queryFn: () => getAccount(api),
  };
}

/** Keeps the profile fresh, whichever screen is open. Returns a function that stops it. */
export function watchProfile(
  account: ProfileAccount,
  onChange: (profile: Profile) => void,
): () => void {
  return new QueryObserver(account.queryClient, {
    ...getProfileQuery(account),
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => data && onChange(data));
}

export function buildAgreement({ modelProviderName, consentVersion }: Profile): ConsentDecision {
  return { hasAiConsent: true, modelProviderName, consentVersion };
}

/** Returns the last known profile, with the consent that it has once a queued decision is sent. */
export function useProfile(): Profile {
  const account = useAccount();
  const { data: profile } = useQuery({ ...getProfileQuery(account), enabled: false });
  const { pendingDecision } = useStore(account.consentQueue.state);
  if (!pendingDecision) return profile;
  const hasAiConsent =
    pendingDecision.hasAiConsent &&
    pendingDecision.modelProviderName === profile.modelProviderName &&
    pendingDecision.consentVersion === profile.consentVersion;
  return { ...profile, hasAiConsent };
}

/** Replaces a request in flight, whose response may predate the caller's change. */
export function refreshProfile({ queryClient }: ProfileAccount): Promise<void> {
  return queryClient.refetchQueries({ queryKey: PROFILE_QUERY_KEY }, { throwOnError: true });
}

async function updateProfile(
  { api, queryClient }: ProfileAccount,
  update: ProfileUpdate,
): Promise<void> {
  const profile = await updateAccount(api, update);
  await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
}

/** After a failure the profile has been fetched again, so a conflict can show the other name. */
export async function updateDisplayName(
  account: ProfileAccount,
  displayName: string,
  expectedDisplayName: string,
): Promise<void> {
  try {
    await updateProfile(account, { displayName, expectedDisplayName });
  } catch (error) {
    await refreshProfile(account).catch(logBackgroundError);
    const profile = account.queryClient.getQueryData<Profile>(PROFILE_QUERY_KEY);
    // It has the new name if only the response was lost.
    if (profile?.displayName !== displayName) throw error;
  }
}

/** A rejected agreement is dropped, so the user is asked again before the next analysis. */
export async function sendConsentDecision(
  account: ProfileAccount,
  decision: ConsentDecision,
): Promise<void> {
  try {
    await updateProfile(account, decision);
  } catch (error) {
    if (!decision.hasAiConsent || isRetryable(error)) throw error;
    await refreshProfile(account);
  }
}
