import { HttpError } from '../http/httpError.js';
import type { DuplicatePurchaseBody, PurchaseResult } from './schemas.js';

export class InvalidReceiptError extends HttpError {
  constructor(reason: string) {
    super(422, 'invalid_receipt', `The receipt was rejected: ${reason}.`);
  }
}

export class AccountMismatchError extends HttpError {
  constructor() {
    super(403, 'account_mismatch', 'The receipt is bound to the profile ID of another account.');
  }
}

export class PurchaseRefundedError extends HttpError {
  constructor() {
    super(422, 'purchase_refunded', 'The store refunded or cancelled the purchase.');
  }
}

export class StoreUnavailableError extends HttpError {
  constructor(reason: string) {
    super(503, 'store_unavailable', `The store is unavailable: ${reason}.`);
  }
}

export class DuplicatePurchaseError extends HttpError {
  constructor(private readonly firstResult: PurchaseResult) {
    super(409, 'duplicate_purchase', 'The transaction is already credited.');
  }

  override getBody(): DuplicatePurchaseBody {
    return { ...super.getBody(), ...this.firstResult };
  }
}
