import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Services } from '@/src/services/services';
import { logBackgroundError } from '../appError';
import { watchDeviceStatus } from '../deviceStatus';
import { startPendingPoller } from '../fieldbook/pendingPoller';
import { startSyncRetry } from '../fieldbook/syncRetry';
import { startThumbnailPrefetch } from '../fieldbook/thumbnailPrefetch';
import { LEDGER_QUERY_KEY } from '../purchases/ledger';
import type { Account } from './account';

/** Sends queued drafts and purchases, and reloads the profile and the Fieldbook. Never rejects. */
export async function refreshAccount(account: Account): Promise<void> {
  account.uploadQueue.retryNow();
  account.purchaseQueue.syncPurchases().catch(logBackgroundError);
  await Promise.all([
    account.profileStore.refreshProfile().catch(logBackgroundError),
    account.fieldbookSync.syncRecords(),
  ]);
}

function refreshOnResume(account: Account): () => void {
  return account.deviceStatus.subscribe(({ isOnline, isForeground }, previous) => {
    onlineManager.setOnline(isOnline);
    focusManager.setFocused(isForeground);
    const hasResumed = !previous.isOnline || (isForeground && !previous.isForeground);
    if (isOnline && hasResumed) void refreshAccount(account);
  });
}

/** A run is charged when it completes, so the balance is reloaded then. */
function refreshProfileOnCharge({ fieldbookStore, profileStore }: Account): () => void {
  return fieldbookStore.state.subscribe(({ records }, previous) => {
    const hasNewResult = [...records.values()].some(
      ({ id, result }) => result && !previous.records.get(id)?.result,
    );
    if (hasNewResult) profileStore.refreshProfile().catch(logBackgroundError);
  });
}

function refreshLedgerOnBalanceChange({ profileStore, queryClient }: Account): () => void {
  return profileStore.state.subscribe(({ profile }, previous) => {
    if (profile.creditBalance === previous.profile.creditBalance) return;
    void queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY });
  });
}

/** Starts the work that goes on whichever screen is open. Returns a function that stops it. */
export function startBackgroundTasks(account: Account, services: Services): () => void {
  const stopFunctions = [
    refreshOnResume(account),
    watchDeviceStatus(account.deviceStatus, services.connectivity),
    refreshProfileOnCharge(account),
    refreshLedgerOnBalanceChange(account),
    startPendingPoller(account),
    startSyncRetry(account),
    startThumbnailPrefetch(account),
    account.uploadQueue.startQueue(),
    account.purchaseQueue.startQueue(),
  ];
  void refreshAccount(account);
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
