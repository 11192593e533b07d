import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Account } from '@/src/context/AccountContext';
import type { Services } from '@/src/services/services';
import type { ApiClient } from '../api/client';
import type { Profile } from '../api/generated/types.gen';
import { logBackgroundError } from '../appError';
import { loadConsentQueue } from '../consentQueue';
import { loadDraftStore } from '../drafts/draftStore';
import { addIdConflictQueue, addUploadQueue } from '../drafts/uploadQueue';
import { loadFieldbookStore } from '../fieldbook/fieldbookStore';
import { addFindingQueue } from '../fieldbook/findingQueue';
import { loadFindingStore } from '../fieldbook/queuedFindings';
import { createRequestIdStore } from '../fieldbook/requestIdStore';
import { createMapAreaStore } from '../geology/mapAreaStore';
import { createImageCache } from '../photos/imageCache';
import { createPurchaseQueue } from '../purchases/purchaseQueue';
import { refreshCredits } from '../queries/credits';
import { FIELDBOOK_QUERY_KEY, watchFieldbook } from '../queries/fieldbook';
import { watchThumbnails } from '../queries/photos';
import {
  PROFILE_QUERY_KEY,
  refreshProfile,
  sendConsentDecision,
  watchProfile,
} from '../queries/profile';
import { createQueryClient, refreshQueries, watchDevice } from '../queryClient';
import { createRetryScheduler } from '../retryScheduler';
import { writeStoredProfile } from './storedProfile';

/** Reads the user's stored data. It sends no request, so it works offline. */
export async function loadAccount(
  services: Services,
  api: ApiClient,
  initialProfile: Profile,
  signal: AbortSignal,
): Promise<Account> {
  const { photoStorage, billing } = services;
  const userId = initialProfile.id;
  const retryScheduler = createRetryScheduler(signal);
  const imageCache = createImageCache(userId, api, services);
  const requestIdStore = createRequestIdStore(userId);
  const [consentQueue, draftStore, findingStore] = await Promise.all([
    loadConsentQueue(userId, retryScheduler, (decision) => sendConsentDecision(account, decision)),
    loadDraftStore(userId, photoStorage),
    loadFindingStore(userId),
  ]);
  const fieldbookStore = await loadFieldbookStore(userId, {
    findingStore,
    imageCache,
    requestIdStore,
    retryScheduler,
  });
  const account: Account = {
    userId,
    initialProfile,
    api,
    queryClient: createQueryClient(),
    retryScheduler,
    consentQueue,
    imageCache,
    draftStore,
    fieldbookStore,
    findingStore,
    requestIdStore,
    sendFindings: addFindingQueue(retryScheduler, { api, fieldbookStore, findingStore }),
    mapAreaStore: createMapAreaStore(userId),
    purchaseQueue: createPurchaseQueue({
      userId,
      api,
      billing,
      retryScheduler,
      refreshCredits: () => refreshCredits(account),
    }),
  };
  addUploadQueue(retryScheduler, {
    ...account,
    photoStorage,
    refreshProfile: () => refreshProfile(account),
  });
  addIdConflictQueue(retryScheduler, account);
  return account;
}

function sendQueuedWrites({ purchaseQueue, retryScheduler }: Account): void {
  purchaseQueue.scheduleSync();
  retryScheduler.retryNow();
}

/** Sends queued writes, and reloads the profile and the Fieldbook. Never rejects. */
export function refreshAccount(account: Account): Promise<void> {
  sendQueuedWrites(account);
  return refreshQueries(account.queryClient, [PROFILE_QUERY_KEY, FIELDBOOK_QUERY_KEY]);
}

/** A run is charged when it completes. A record that is new to the phone was charged long ago. */
function refreshCreditsOnCharge(account: Account): () => void {
  return account.fieldbookStore.state.subscribe(({ records }, previous) => {
    const { drafts } = account.draftStore.state.getState();
    const hasCharge = [...records.values()].some(({ id, result }) => {
      const previousRecord = previous.records.get(id);
      return result && (previousRecord ? !previousRecord.result : drafts.has(id));
    });
    if (hasCharge) refreshCredits(account).catch(logBackgroundError);
  });
}

/** Starts the work that goes on whichever screen is open. Returns a function that stops it. */
export function startBackgroundTasks(account: Account, services: Services): () => void {
  const { queryClient } = account;
  watchDevice(services.connectivity.watchConnection);
  queryClient.mount();
  const stopFunctions = [
    watchProfile(account, (profile) => writeStoredProfile(profile).catch(logBackgroundError)),
    watchFieldbook(account),
    watchThumbnails(account),
    account.purchaseQueue.watchPurchases(),
    refreshCreditsOnCharge(account),
    onlineManager.subscribe((isOnline) => isOnline && sendQueuedWrites(account)),
    focusManager.subscribe((isFocused) => isFocused && sendQueuedWrites(account)),
  ];
  sendQueuedWrites(account);
  return () => {
    stopFunctions.forEach((stopTask) => stopTask());
    queryClient.unmount();
    queryClient.clear();
  };
}
