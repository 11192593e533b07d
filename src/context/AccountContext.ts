import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { ApiClient } from '@/src/lib/api/client';
import type { Profile } from '@/src/lib/api/generated/types.gen';
import type { ConsentQueue } from '@/src/lib/consentQueue';
import type { DraftStore } from '@/src/lib/drafts/draftStore';
import type { FieldbookStore } from '@/src/lib/fieldbook/fieldbookStore';
import type { SendFindings } from '@/src/lib/fieldbook/findingQueue';
import type { FindingStore } from '@/src/lib/fieldbook/queuedFindings';
import type { RequestIdStore } from '@/src/lib/fieldbook/requestIdStore';
import type { MapAreaStore } from '@/src/lib/geology/mapAreaStore';
import type { ImageCache } from '@/src/lib/photos/imageCache';
import type { PurchaseQueue } from '@/src/lib/purchases/purchaseQueue';
import type { RetryScheduler } from '@/src/lib/retryScheduler';
import { useRequiredContext } from './useRequiredContext';

/** All the state of one signed-in user. The next user gets a new one, so nothing carries over. */
export interface Account {
  userId: string;
  /** The initial data of the profile query. Read the current profile with `useProfile`. */
  initialProfile: Profile;
  api: ApiClient;
  queryClient: QueryClient;
  retryScheduler: RetryScheduler;
  consentQueue: ConsentQueue;
  imageCache: ImageCache;
  draftStore: DraftStore;
  fieldbookStore: FieldbookStore;
  findingStore: FindingStore;
  requestIdStore: RequestIdStore;
  sendFindings: SendFindings;
  mapAreaStore: MapAreaStore;
  purchaseQueue: PurchaseQueue;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
