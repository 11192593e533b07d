import { focusManager, onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/src/context/AccountContext';
import type { Credential } from '@/src/services/identity';
import type { Services } from '@/src/services/services';
import { createSession, deleteSession, requestAccountDeletion } from '../api/accounts';
import { createApiClient, type ApiClient } from '../api/client';
import type { Profile, SignInResponse } from '../api/generated/types.gen';
import { AppError, isRejection, logBackgroundError, type AppErrorCode } from '../appError';
import { deleteValue, deleteValues, readValue, writeValue } from '../keyValueStorage';
import { deleteCachedImages } from '../photos/imageCache';
import { refreshProfile } from '../queries/profile';
import { loadAccount, startBackgroundTasks } from './account';
import { deleteStoredProfile, readStoredProfile, writeStoredProfile } from './storedProfile';

export type SignOutReason =
  'requested' | 'expired' | 'revoked' | 'deleted' | 'deleted_without_revocation';

interface SessionState {
  account: Account | null;
  signOutReason: SignOutReason | null;
}

export interface SessionStore {
  state: StoreApi<SessionState>;
  /** Opens the stored session, if there is one, without a request. */
  restoreSession(): Promise<void>;
  signIn(credential: Credential): Promise<void>;
  /** Deletes the token and the cached data. Drafts and queued writes stay, under the user's ID. */
  signOut(account: Account): Promise<void>;
  deleteAccount(account: Account): Promise<void>;
  /** Ends requests and background tasks, and keeps the stored session. */
  stopSession(): void;
}

/** Apple gives the name only once, so it stays stored until the server has received it. */
async function exchangeCredential(
  apiUrl: string,
  { subject, ...request }: Credential,
): Promise<SignInResponse> {
  const nameKey = `session/pending-name/${subject}`;
  if (request.displayName) await writeValue(nameKey, request.displayName);
  const displayName = await readValue(nameKey, z.string());
  const response = await createSession(createApiClient(apiUrl), { ...request, displayName });
  await deleteValue(nameKey);
  return response;
}

/** Repeats the request on each reconnection, until the server accepts or rejects it. */
function deleteServerSession(api: ApiClient): void {
  function sendDeletion(): void {
    deleteSession(api).then(unsubscribe, (error: unknown) => {
      if (isRejection(error)) unsubscribe();
      logBackgroundError(error);
    });
  }
  const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && sendDeletion());
  sendDeletion();
}

export function createSessionStore(services: Services): SessionStore {
  const { apiUrl, tokenStorage, photoStorage, isSignInRevoked } = services;
  const state = createStore<SessionState>(() => ({ account: null, signOutReason: null }));
  // Sessions open and close one at a time, so that a cleanup never erases the next one's data.
  const mutex = new Mutex();
  let sessionController: AbortController | undefined;

  async function stopAccount(account: Account, signOutReason: SignOutReason): Promise<void> {
    sessionController?.abort();
    state.setState({ account: null, signOutReason });
    const writers = [
      account.consentQueue,
      account.draftStore,
      account.fieldbookStore,
      account.findingStore,
      account.requestIdStore,
      account.imageCache,
      account.mapAreaStore,
    ];
    for (const writer of writers) await writer.closeWrites();
  }

  /** The profile goes last: one without a token marks a cleanup that was interrupted. */
  async function deleteCachedData(userId: string): Promise<void> {
    await deleteValues(`${userId}/cache`);
    await deleteCachedImages(userId, services);
    await services.sharing.deleteFiles();
    await deleteStoredProfile();
  }

  /**
   * Does not wait for the server. Its response is the last chance to get "account_deleted", which
   * an Apple revocation can precede, because deleting the account causes one.
   */
  function closeSession(userId: string, signOutReason: SignOutReason): Promise<void> {
    return mutex.runExclusive(async () => {
      const { account } = state.getState();
      if (account?.userId !== userId) return;
      const sessionToken = await tokenStorage.readToken();
      await tokenStorage.deleteToken();
      await stopAccount(account, signOutReason);
      if (sessionToken) deleteServerSession(createSessionClient(userId, sessionToken));
      await deleteCachedData(userId);
    });
  }

  /** The drafts go before the token, so after an interruption the server orders the erasure again. */
  function eraseAccount(userId: string, signOutReason: SignOutReason): Promise<void> {
    return mutex.runExclusive(async () => {
      const { account } = state.getState();
      if (account?.userId === userId) await stopAccount(account, signOutReason);
      await deleteValues(userId);
      await photoStorage.deleteDirectory(userId);
      // Another user has signed in meanwhile.
      if (state.getState().account) return;
      state.setState({ signOutReason });
      await tokenStorage.deleteToken();
      await deleteCachedData(userId);
    });
  }

  /** Only the server's "account_deleted" erases drafts and findings; any other 401 keeps them. */
  function createSessionClient(
    userId: string,
    sessionToken: string,
    signal?: AbortSignal,
  ): ApiClient {
    function onUnauthorized(errorCode: AppErrorCode): void {
      if (errorCode === 'account_deleted') {
        eraseAccount(userId, 'deleted').catch(logBackgroundError);
      } else if (signal === sessionController?.signal) {
        closeSession(userId, 'expired').catch(logBackgroundError);
      }
    }
    return createApiClient(apiUrl, { sessionToken, signal, onUnauthorized });
  }

  /** Checks at launch and on each return to the foreground. Returns a function that stops it. */
  function watchRevocation({ id, authSubject }: Profile): () => void {
    function checkRevocation(): void {
      isSignInRevoked?.(authSubject)
        .then((isRevoked) => (isRevoked ? closeSession(id, 'revoked') : undefined))
        .catch(logBackgroundError);
    }
    checkRevocation();
    return focusManager.subscribe((isFocused) => isFocused && checkRevocation());
  }

  async function openSession(sessionToken: string, profile: Profile): Promise<void> {
    sessionController = new AbortController();
    const { signal } = sessionController;
    const api = createSessionClient(profile.id, sessionToken, signal);
    const account = await loadAccount(services, api, profile, signal);
    if (signal.aborted) return;
    signal.addEventListener('abort', startBackgroundTasks(account, services));
    state.setState({ account, signOutReason: null });
    signal.addEventListener('abort', watchRevocation(profile));
  }

  return {
    state,
    async restoreSession() {
      const sessionToken = await tokenStorage.readToken();
      const profile = await readStoredProfile();
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      if (!profile) return;
      if (sessionToken) await openSession(sessionToken, profile);
      else await deleteCachedData(profile.id).catch(logBackgroundError);
    },
    async signIn(credential) {
      const { sessionToken, profile } = await exchangeCredential(apiUrl, credential);
      await mutex.runExclusive(async () => {
        await tokenStorage.writeToken(sessionToken);
        await writeStoredProfile(profile);
        await openSession(sessionToken, profile);
      });
    },
    signOut: ({ userId }) => closeSession(userId, 'requested'),
    async deleteAccount(account) {
      const sessionToken = await tokenStorage.readToken();
      if (!sessionToken) throw new AppError('session_closed', 'No sessionToken is stored.');
      // The deletion gives concurrent requests a 401, which must not abort this request.
      const api = createSessionClient(account.userId, sessionToken);
      const deletion = await requestAccountDeletion(api).catch((error: unknown) => {
        // If only the response was lost, this request gets "account_deleted".
        refreshProfile(account).catch(logBackgroundError);
        throw error;
      });
      await eraseAccount(
        account.userId,
        deletion.requiresManualRevocation ? 'deleted_without_revocation' : 'deleted',
      );
    },
    stopSession: () => sessionController?.abort(),
  };
}
