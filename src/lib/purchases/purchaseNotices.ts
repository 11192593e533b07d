import { Platform } from 'react-native';
import { describeError, describeErrorCode } from '../errorMessages';
import { formatCount } from '../formatting';
import type { PurchaseState, TrackedPurchase } from './purchaseState';

interface PurchaseNotice {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

interface RestoreOutcome {
  isSuccess: boolean;
  error: Error | null;
}

const APPROVAL_NOTICE: PurchaseNotice = {
  tone: 'info',
  title: 'Waiting for approval',
  // Only the app learns of an approval by Google, which refunds a purchase left unacknowledged.
  message:
    Platform.OS === 'android'
      ? 'Open Handlens within three days of the payment being approved to get your credits. After that, Google Play refunds it.'
      : 'Your credits will be added once the payment is approved. You can leave this screen.',
};

const VERIFYING_NOTICE: PurchaseNotice = {
  tone: 'info',
  title: 'Payment received',
  message: 'Adding your credits…',
};

const UNVERIFIED_NOTICE: PurchaseNotice = {
  tone: 'warning',
  title: 'Paid, not yet confirmed',
  message: 'Your payment is safe. Handlens keeps trying to add your credits, so don’t buy again.',
};

const RESTORED_NOTICE: PurchaseNotice = {
  tone: 'success',
  title: 'Restore finished',
  message: 'Your balance and history are up to date.',
};

function getSuccessNotice({ addedCreditCount }: PurchaseState): PurchaseNotice | null {
  if (addedCreditCount === 0) return null;
  const message = `${formatCount(addedCreditCount, 'credit')} added. Deep Analysis is ready to use.`;
  return { tone: 'success', title: 'Thank you', message };
}

function getCheckoutNotice({ checkout }: PurchaseState): PurchaseNotice | null {
  if (checkout?.status === 'deferred') return APPROVAL_NOTICE;
  if (checkout?.status !== 'failed') return null;
  const message = describeErrorCode(checkout.errorCode);
  return { tone: 'error', title: 'The purchase didn’t go through', message };
}

/** Credits that were added since a Restore began supersede its failure. */
function getRestoreNotice(
  { addedCreditCount }: PurchaseState,
  { isSuccess, error }: RestoreOutcome,
): PurchaseNotice | null {
  if (isSuccess) return RESTORED_NOTICE;
  if (!error || addedCreditCount > 0) return null;
  const message = describeError(error);
  return { tone: 'error', title: 'Restore didn’t finish', message };
}

function getStatusNotice({
  status,
  errorCode = 'unexpected',
}: TrackedPurchase): PurchaseNotice | null {
  switch (status) {
    case 'pending':
      return APPROVAL_NOTICE;
    case 'verifying':
      return VERIFYING_NOTICE;
    case 'unverified':
      return UNVERIFIED_NOTICE;
    case 'rejected':
    case 'voided':
      return { tone: 'error', title: 'Credits not added', message: describeErrorCode(errorCode) };
    case 'credited':
    case 'finished':
      return null;
  }
}

/** Purchases with the same status share one notice. */
export function listPurchaseNotices(
  state: PurchaseState,
  restoreOutcome: RestoreOutcome,
): PurchaseNotice[] {
  const notices = [
    getSuccessNotice(state),
    getCheckoutNotice(state),
    ...[...state.purchases.values()].map(getStatusNotice),
    getRestoreNotice(state, restoreOutcome),
  ].filter((notice) => notice !== null);
  return [...new Map(notices.map((notice) => [notice.message, notice])).values()];
}
