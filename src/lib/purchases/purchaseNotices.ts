import { Platform } from 'react-native';
import { getErrorCode } from '../appError';
import { describeErrorCode } from '../errorMessages';
import { formatCount } from '../formatting';
import type { PurchaseState, TrackedPurchase } from './purchaseState';

export interface PurchaseNotice {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
}

interface RestoreOutcome {
  isSuccess: boolean;
  error: Error | null;
}

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

const STORE_ERROR_MESSAGES: Record<string, string> = {
  billing_unavailable: `Handlens can’t connect to ${STORE_NAME}. Check that you are signed in there and that purchases are allowed on this phone.`,
  checkout_failed: `Check your payment method in ${STORE_NAME} and try again. If you were charged, tap Restore.`,
  pack_unfinished:
    'An earlier purchase of this pack had not been completed, so you were not charged again.',
  account_mismatch:
    'A purchase on this phone belongs to another Handlens account. Sign in with that account to get its credits.',
  store_unavailable: `Handlens got no answer from ${STORE_NAME}, and will try again shortly.`,
  purchase_pending: 'A payment is still waiting for approval.',
  purchase_refunded: 'A purchase on this phone was refunded or cancelled.',
  sandbox_limit: 'Test purchases can add at most 30 credits to an account.',
  invalid_receipt: `A purchase could not be confirmed. Tap Restore to try again, or ask ${STORE_NAME} for a refund.`,
  unknown_product: `A purchase is not one of our credit packs. Ask ${STORE_NAME} for a refund.`,
};

const APPROVAL_NOTICE: PurchaseNotice = {
  tone: 'info',
  title: 'Waiting for approval',
  message: 'Your credits will be added once the payment is approved. You can leave this screen.',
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

export function describeStoreError(errorCode: string): string {
  return STORE_ERROR_MESSAGES[errorCode] ?? describeErrorCode(errorCode);
}

function getSuccessNotice({ addedCreditCount }: PurchaseState): PurchaseNotice | null {
  if (addedCreditCount === 0) return null;
  const message = `${formatCount(addedCreditCount, 'credit')} added. Deep Analysis is ready to use.`;
  return { tone: 'success', title: 'Thank you', message };
}

function getCheckoutNotice({ checkout }: PurchaseState): PurchaseNotice | null {
  if (checkout?.status === 'deferred') return APPROVAL_NOTICE;
  if (checkout?.status !== 'failed') return null;
  const message = describeStoreError(checkout.errorCode);
  return { tone: 'error', title: 'The purchase didn’t go through', message };
}

function getRestoreNotice({ isSuccess, error }: RestoreOutcome): PurchaseNotice | null {
  if (isSuccess) return RESTORED_NOTICE;
  if (!error) return null;
  const message = describeStoreError(getErrorCode(error));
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
      return { tone: 'error', title: 'Credits not added', message: describeStoreError(errorCode) };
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
    getRestoreNotice(restoreOutcome),
  ].filter((notice) => notice !== null);
  return [...new Map(notices.map((notice) => [notice.message, notice])).values()];
}
