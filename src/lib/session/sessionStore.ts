import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account, ProfileState } from '@/src/context/AccountContext';
import type { Credential } from '@/src/services/identity';
import type { Services } from '@/src/services/services';
import { deleteSession, requestAccountDeletion } from '../api/accounts';
import { createApiClient } from '../api/client';
import { AppError, logBackgroundError } from '../appError';
import { deleteValues } from '../keyValueStorage';
import { deleteCachedImages } from '../photos/imageCache';
import { deleteStoredProfile, readStoredProfile, writeStoredProfile } from '../queries/profile';
import { loadAccount, startBackgroundTasks } from './account';
import { exchangeCredential } from './signIn';

export type SignOutReason = 'requested' | 'expired' | 'deleted' | 'deleted_without_revocation';

interface SessionState {
  account: Account | null;
  signOutReason: SignOutReason | null;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** Opens the stored session, if there is one, without a request. */
  restoreSession(): Promise<void>;
  signIn(credential: Credential): Promise<void>;
  /** Clears the token, the cache and cached images. Drafts stay, under their owner's ID. */
  signOut(): Promise<void>;
  deleteAccount(account: Account): Promise<void>;
  /** Ends requests and background tasks, and keeps the stored session. */
  stopSession(): void;
}

export function createSessionStore(services: Services): SessionStore {
  const { apiUrl, tokenStorage, photoStorage } = services;
  const state = createStore<SessionState>(() => ({ account: null, signOutReason: null }));
  // Sessions open and close one at a time, so that a cleanup never erases the next one's data.
  const mutex = new Mutex();
  let sessionController: AbortController | undefined;

  function expireSession(): void {
    mutex.runExclusive(() => closeSession('expired')).catch(logBackgroundError);
  }

  async function openSession(sessionToken: string, profileState: ProfileState): Promise<void> {
    sessionController = new AbortController();
    const { signal } = sessionController;
    const api = createApiClient(apiUrl, { sessionToken, signal, onUnauthorized: expireSession });
    const account = await loadAccount(services, api, profileState, signal);
    if (signal.aborted) return;
    signal.addEventListener('abort', startBackgroundTasks(account, services));
    state.setState({ account, signOutReason: null });
  }

  /** The profile goes last: one without a token marks a cleanup that was interrupted. */
  async function deleteCachedData(userId: string): Promise<void> {
    await deleteValues(`${userId}/cache`);
    await deleteCachedImages(userId, services);
    await services.sharing.deleteFiles();
    await deleteStoredProfile();
  }

  async function closeSession(signOutReason: SignOutReason): Promise<void> {
    const { account } = state.getState();
    if (!account) return;
    await tokenStorage.deleteToken();
    sessionController?.abort();
    state.setState({ account: null, signOutReason });
    await account.draftStore.closeWrites();
    await account.fieldbookStore.closeWrites();
    await account.imageCache.closeWrites();
    await account.mapAreaStore.closeWrites();
    await deleteCachedData(account.userId);
  }

  return {
    state,
    async restoreSession() {
      const sessionToken = await tokenStorage.readToken();
      const profileState = await readStoredProfile();
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      if (!profileState) return;
      if (sessionToken) await openSession(sessionToken, profileState);
      else await deleteCachedData(profileState.profile.id).catch(logBackgroundError);
    },
    async signIn(credential) {
      const { sessionToken, profile } = await exchangeCredential(apiUrl, credential);
      const profileState = { profile, isConsentPending: false };
      await mutex.runExclusive(async () => {
        await tokenStorage.writeToken(sessionToken);
        await writeStoredProfile(profileState);
        await openSession(sessionToken, profileState);
      });
    },
    async signOut() {
      const sessionToken = await tokenStorage.readToken();
      await mutex.runExclusive(() => closeSession('requested'));
      // Signing out works offline; a token that is not revoked expires on the server.
      if (sessionToken) {
        deleteSession(createApiClient(apiUrl, { sessionToken })).catch(logBackgroundError);
      }
    },
    async deleteAccount({ userId }) {
      const sessionToken = await tokenStorage.readToken();
      if (!sessionToken) throw new AppError('session_closed', 'No sessionToken is stored.');
      // The deletion gives concurrent requests a 401, which must not abort this request.
      const api = createApiClient(apiUrl, { sessionToken, onUnauthorized: expireSession });
      const { requiresManualRevocation } = await requestAccountDeletion(api);
      const signOutReason = requiresManualRevocation ? 'deleted_without_revocation' : 'deleted';
      await mutex.runExclusive(async () => {
        if (state.getState().account) await closeSession(signOutReason);
        else state.setState({ signOutReason });
        await deleteValues(userId);
        await photoStorage.deleteDirectory(userId);
      });
    },
    stopSession: () => sessionController?.abort(),
  };
}
