import {
  MutationObserver,
  QueryObserver,
  useQuery,
  type DefinedInitialDataOptions,
} from '@tanstack/react-query';
import { z } from 'zod';
import { useAccount, type Account, type ProfileState } from '@/src/context/AccountContext';
import { getAccount, updateAccount } from '../api/accounts';
import type { Profile, ProfileUpdate } from '../api/generated/types.gen';
import { zProfile } from '../api/generated/zod.gen';
import { logBackgroundError } from '../appError';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';

export const PROFILE_QUERY_KEY = ['profile'];
const STORAGE_KEY = 'session/profile';

const profileStateSchema = z.object({ profile: zProfile, isConsentPending: z.boolean() });

type ProfileAccount = Pick<Account, 'api' | 'queryClient' | 'initialProfileState'>;

export function readStoredProfile(): Promise<ProfileState | undefined> {
  return readValue(STORAGE_KEY, profileStateSchema);
}

export function writeStoredProfile(profileState: ProfileState): Promise<void> {
  return writeValue(STORAGE_KEY, profileState);
}

export function deleteStoredProfile(): Promise<void> {
  return deleteValue(STORAGE_KEY);
}

function getProfileState({ queryClient, initialProfileState }: ProfileAccount): ProfileState {
  return queryClient.getQueryData(PROFILE_QUERY_KEY) ?? initialProfileState;
}

function setProfileState(account: ProfileAccount, change: Partial<ProfileState>): void {
  account.queryClient.setQueryData(PROFILE_QUERY_KEY, { ...getProfileState(account), ...change });
}

function getProfileQuery(account: ProfileAccount): DefinedInitialDataOptions<ProfileState> {
  return {
    queryKey: PROFILE_QUERY_KEY,
    initialData: account.initialProfileState,
    async queryFn() {
      const profile = await getAccount(account.api);
      return { ...getProfileState(account), profile };
    },
  };
}

/** Keeps the profile fresh, and stored for an offline launch. Returns a function that stops it. */
export function watchProfile(account: ProfileAccount): () => void {
  return new QueryObserver(account.queryClient, {
    ...getProfileQuery(account),
    notifyOnChangeProps: ['data'],
  }).subscribe(() => writeStoredProfile(getProfileState(account)).catch(logBackgroundError));
}

/** Returns the last known profile. Consent that has not been sent yet counts as given. */
export function useProfile(): Profile {
  const { data } = useQuery({ ...getProfileQuery(useAccount()), enabled: false });
  return data.isConsentPending ? { ...data.profile, hasAiConsent: true } : data.profile;
}

/** Replaces a request in flight, whose response may predate the caller's change. */
export function refreshProfile({ queryClient }: ProfileAccount): Promise<void> {
  return queryClient.refetchQueries({ queryKey: PROFILE_QUERY_KEY }, { throwOnError: true });
}

async function sendUpdate(account: ProfileAccount, update: ProfileUpdate): Promise<void> {
  const profile = await updateAccount(account.api, update);
  await account.queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
  const isConsentPending = getProfileState(account).isConsentPending && !('hasAiConsent' in update);
  setProfileState(account, { profile, isConsentPending });
}

/** Mutations of one scope run in order, so an agreement never overtakes a later withdrawal. */
function runMutation(account: ProfileAccount, mutationFn: () => Promise<void>): Promise<void> {
  return new MutationObserver(account.queryClient, {
    mutationFn,
    scope: { id: 'profile' },
  }).mutate();
}

export function updateProfile(account: ProfileAccount, update: ProfileUpdate): Promise<void> {
  return runMutation(account, () => sendUpdate(account, update));
}

/** Works offline. Call `sendPendingConsent` before a request that needs the consent. */
export function grantConsent(account: ProfileAccount): Promise<void> {
  setProfileState(account, { isConsentPending: true });
  return writeStoredProfile(getProfileState(account));
}

export async function sendPendingConsent(account: ProfileAccount): Promise<void> {
  if (!getProfileState(account).isConsentPending) return;
  await runMutation(account, async () => {
    if (getProfileState(account).isConsentPending)
      await sendUpdate(account, { hasAiConsent: true });
  });
}
