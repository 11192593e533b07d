import { QueryClient } from '@tanstack/react-query';
import type { Services } from '@/src/services/services';
import type { ApiClient } from '../api/client';
import { createDeviceStatusStore, type DeviceStatusStore } from '../deviceStatus';
import { loadDraftStore, type DraftStore } from '../drafts/draftStore';
import { createUploadQueue, type UploadQueue } from '../drafts/uploadQueue';
import { loadFieldbookStore, type FieldbookStore } from '../fieldbook/fieldbookStore';
import { createFieldbookSync, type FieldbookSync } from '../fieldbook/fieldbookSync';
import { createImageCache, type ImageCache } from '../photos/imageCache';
import { createPurchaseQueue, type PurchaseQueue } from '../purchases/purchaseQueue';
import { createProfileStore, type ProfileState, type ProfileStore } from './profileStore';

/** All the state of one signed-in user. The next user gets a new one, so nothing carries over. */
export interface Account {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  deviceStatus: DeviceStatusStore;
  profileStore: ProfileStore;
  imageCache: ImageCache;
  draftStore: DraftStore;
  uploadQueue: UploadQueue;
  fieldbookStore: FieldbookStore;
  fieldbookSync: FieldbookSync;
  purchaseQueue: PurchaseQueue;
}

/** Requests fail at once when offline, instead of pausing, so that a screen can say so. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reads the user's stored data. It sends no request, so it works offline. */
export async function loadAccount(
  services: Pick<Services, 'photoStorage' | 'photoCache' | 'billing'>,
  api: ApiClient,
  profileState: ProfileState,
): Promise<Account> {
  const { photoStorage } = services;
  const userId = profileState.profile.id;
  const deviceStatus = createDeviceStatusStore();
  const profileStore = createProfileStore(api, profileState);
  const imageCache = createImageCache(userId, api, services);
  const [draftStore, fieldbookStore] = await Promise.all([
    loadDraftStore(userId, photoStorage),
    loadFieldbookStore(userId, imageCache),
  ]);
  const stores = { api, profileStore, imageCache, draftStore, fieldbookStore };

  return {
    ...stores,
    userId,
    deviceStatus,
    queryClient: createQueryClient(),
    uploadQueue: createUploadQueue({ ...stores, photoStorage }, deviceStatus),
    fieldbookSync: createFieldbookSync(api, fieldbookStore),
    purchaseQueue: createPurchaseQueue(api, services.billing, profileStore),
  };
}
