import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getAccount, updateAccount } from '../api/accounts';
import type { ApiClient } from '../api/client';
import { zProfile } from '../api/generated/zod.gen';
import { deleteValue, readValue, writeValue } from '../keyValueStorage';
import { createMutex } from '../mutex';

const PROFILE_KEY = 'session/profile';

const profileStateSchema = z.object({
  profile: zProfile,
  /** The user has consented, possibly offline, and the server does not know yet. */
  isConsentPending: z.boolean(),
});
export type ProfileState = z.infer<typeof profileStateSchema>;

export interface ProfileStore {
  state: StoreApi<ProfileState>;
  refreshProfile(): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  /** Works offline. Call sendPendingConsent before a request that needs the consent. */
  grantConsent(): Promise<void>;
  sendPendingConsent(): Promise<void>;
  withdrawConsent(): Promise<void>;
}

export function readStoredProfile(): Promise<ProfileState | undefined> {
  return readValue(PROFILE_KEY, profileStateSchema);
}

export function writeStoredProfile(profileState: ProfileState): Promise<void> {
  return writeValue(PROFILE_KEY, profileState);
}

export function deleteStoredProfile(): Promise<void> {
  return deleteValue(PROFILE_KEY);
}

export function createProfileStore(api: ApiClient, initialState: ProfileState): ProfileStore {
  const state = createStore<ProfileState>(() => initialState);
  // Requests run one at a time, so that an older response never replaces a newer one.
  const runExclusive = createMutex();

  function saveState(change: Partial<ProfileState>): Promise<void> {
    state.setState(change);
    return writeStoredProfile(state.getState());
  }

  async function sendConsent(hasAiConsent: boolean): Promise<void> {
    const profile = await updateAccount(api, { hasAiConsent });
    await saveState({ profile, isConsentPending: false });
  }

  async function sendConsentIfPending(): Promise<void> {
    if (state.getState().isConsentPending) await sendConsent(true);
  }

  return {
    state,
    refreshProfile: () => runExclusive(async () => saveState({ profile: await getAccount(api) })),
    updateDisplayName: (displayName) =>
      runExclusive(async () => saveState({ profile: await updateAccount(api, { displayName }) })),
    grantConsent: () => saveState({ isConsentPending: true }),
    async sendPendingConsent() {
      if (state.getState().isConsentPending) await runExclusive(sendConsentIfPending);
    },
    withdrawConsent: () => runExclusive(() => sendConsent(false)),
  };
}
