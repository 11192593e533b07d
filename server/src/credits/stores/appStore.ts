import type { X509Certificate } from 'node:crypto';
import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { uuidSchema } from '../../commonSchemas.js';
import { getCreditPack } from '../packs.js';
import {
  InvalidReceiptError,
  PurchaseRefundedError,
  StoreUnavailableError,
} from '../purchaseErrors.js';
import type { StoreEvent, VerifiedPurchase } from '../purchaseVerifier.js';
import type { AppStoreConfig } from './storeConfig.js';

/** The Xcode and LocalTesting environments are excluded: their verifiers check no signature. */
export interface AppStoreVerifiers {
  production: SignedDataVerifier;
  sandbox: SignedDataVerifier;
}

/** How the production verifier rejects sandbox data, whose notifications have no appAppleId. */
const SANDBOX_REJECTION_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

/** 100% in the milliunits of revocationPercentage. */
const FULL_REVOCATION = 100_000;

const transactionSchema = z.object({
  transactionId: z.string(),
  environment: z.enum(Environment),
  type: z.literal(Type.CONSUMABLE),
  productId: z.string(),
  quantity: z.int().positive(),
  appAccountToken: uuidSchema,
  revocationDate: z.number().optional(),
  revocationPercentage: z.number().min(0).max(FULL_REVOCATION).default(FULL_REVOCATION),
});
type AppleTransaction = z.infer<typeof transactionSchema>;

const handledTypeSchema = z.literal([
  NotificationTypeV2.ONE_TIME_CHARGE,
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REFUND_REVERSED,
]);

const notificationSchema = z.object({
  notificationType: handledTypeSchema,
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string() }),
});

/**
 * The library asks the OCSP responder only about a chain that leads to Apple's root, so a failure
 * there is not the receipt's fault. By itself it reports a status such as tryLater as invalid data.
 */
class RetryableOcspVerifier extends SignedDataVerifier {
  protected override async checkOCSPStatus(
    certificate: X509Certificate,
    issuer: X509Certificate,
  ): Promise<void> {
    await super.checkOCSPStatus(certificate, issuer).catch((error: unknown) => {
      const reason =
        error instanceof VerificationException
          ? `status ${VerificationStatus[error.status]}`
          : 'an unsigned response, such as tryLater';
      throw new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
        new Error(reason),
      );
    });
  }
}

export function createAppStoreVerifiers(config: AppStoreConfig): AppStoreVerifiers {
  function createVerifier(environment: Environment): SignedDataVerifier {
    return new RetryableOcspVerifier(
      config.rootCertificates,
      config.enableOnlineChecks,
      environment,
      config.bundleId,
      config.appAppleId,
    );
  }
  return {
    production: createVerifier(Environment.PRODUCTION),
    sandbox: createVerifier(Environment.SANDBOX),
  };
}

function isSandboxRejection(error: unknown): boolean {
  return (
    error instanceof VerificationException && SANDBOX_REJECTION_STATUSES.includes(error.status)
  );
}

/** Accepts both environments, because App Review buys in the sandbox with the production app. */
async function verifySignedData<Payload>(
  { production, sandbox }: AppStoreVerifiers,
  decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
): Promise<Payload> {
  try {
    return await decodePayload(production).catch((error: unknown) => {
      if (!isSandboxRejection(error)) throw error;
      return decodePayload(sandbox);
    });
  } catch (error) {
    if (!(error instanceof VerificationException)) throw error;
    throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ? new StoreUnavailableError(`Apple's OCSP check failed with ${error.cause?.message}`)
      : new InvalidReceiptError(`verification status ${VerificationStatus[error.status]}`);
  }
}

function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  const parsed = schema.safeParse(payload);
  if (parsed.success) return parsed.data;
  const fieldNames = parsed.error.issues.map((issue) => issue.path.join('.'));
  throw new InvalidReceiptError(`missing or unsupported ${fieldNames.join(', ')}`);
}

async function decodeTransaction(
  verifiers: AppStoreVerifiers,
  signedTransaction: string,
): Promise<AppleTransaction> {
  const payload = await verifySignedData(verifiers, (verifier) =>
    verifier.verifyAndDecodeTransaction(signedTransaction),
  );
  return parsePayload(transactionSchema, payload);
}

function convertToPurchase(transaction: AppleTransaction): VerifiedPurchase {
  return {
    transactionId: `apple:${transaction.environment}:${transaction.transactionId}`,
    userId: transaction.appAccountToken,
    creditCount: getCreditPack(transaction.productId).creditCount * transaction.quantity,
    isSandbox: transaction.environment === Environment.SANDBOX,
  };
}

export async function verifyAppleTransaction(
  verifiers: AppStoreVerifiers,
  signedTransaction: string,
): Promise<VerifiedPurchase> {
  const transaction = await decodeTransaction(verifiers, signedTransaction);
  if (transaction.revocationDate !== undefined) throw new PurchaseRefundedError();
  return convertToPurchase(transaction);
}

export async function verifyAppleNotification(
  verifiers: AppStoreVerifiers,
  signedPayload: string,
): Promise<StoreEvent[]> {
  const payload = await verifySignedData(verifiers, (verifier) =>
    verifier.verifyAndDecodeNotification(signedPayload),
  );
  if (!handledTypeSchema.safeParse(payload.notificationType).success) return [];

  const { notificationType, signedDate, data } = parsePayload(notificationSchema, payload);
  const transaction = await decodeTransaction(verifiers, data.signedTransactionInfo);
  const purchase = convertToPurchase(transaction);
  const { transactionId, userId } = purchase;
  const change = { transactionId, userId, changedAt: new Date(signedDate) };
  switch (notificationType) {
    case NotificationTypeV2.ONE_TIME_CHARGE:
      return [{ purchase }];
    case NotificationTypeV2.REFUND: {
      const refundedFraction = transaction.revocationPercentage / FULL_REVOCATION;
      const refund: StoreEvent = {
        statusChange: { ...change, status: 'refunded', refundedFraction },
      };
      // The part that stays paid is credited even if the receipt never arrived.
      return refundedFraction < 1 ? [{ purchase }, refund] : [refund];
    }
    case NotificationTypeV2.REFUND_REVERSED:
      // The purchase is still uncredited if its refund arrived before its receipt.
      return [
        { statusChange: { ...change, status: 'purchased', refundedFraction: 0 } },
        { purchase },
      ];
  }
}
