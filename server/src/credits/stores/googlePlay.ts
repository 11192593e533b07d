import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { HttpError } from '../../http/httpError.js';
import { getCreditPack } from '../packs.js';
import {
  InvalidReceiptError,
  PurchaseRefundedError,
  StoreUnavailableError,
} from '../purchaseErrors.js';
import type { GooglePurchaseKey, StatusChange, VerifiedPurchase } from '../purchaseVerifier.js';
import type { PurchaseRequest } from '../schemas.js';
import { GOOGLE_REQUEST_TIMEOUT_MS, type GooglePlayConfig } from './storeConfig.js';

const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 } as const;
const CONSUMED_STATE = 1;
const TEST_PURCHASE_TYPE = 0;

/** 401 and 403 are not among them: they reject the server's credentials, not the token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** Sent with 404 when GOOGLE_PLAY_PACKAGE_NAME is wrong or the app is not published. */
const UNKNOWN_PACKAGE_REASON = 'applicationNotFound';

export interface GooglePlayClient extends GooglePlayConfig {
  purchases: androidpublisher_v3.Resource$Purchases;
}

const requestErrorSchema = z.object({
  status: z.number().optional(),
  code: z.union([z.string(), z.number()]).optional(),
  response: z.object({ data: z.unknown() }).optional(),
});

const errorReasonSchema = z
  .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
  .transform(({ error }) => error.errors[0]?.reason);

const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATES),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: z.coerce.number() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export function createGooglePlayClient(config: GooglePlayConfig): GooglePlayClient {
  const { purchases } = androidpublisher({
    version: 'v3',
    rootUrl: config.baseUrl,
    auth: config.authClient,
    timeout: GOOGLE_REQUEST_TIMEOUT_MS,
    // The app and the job queue retry.
    retry: false,
  });
  return { ...config, purchases };
}

function formatTransactionId(purchaseToken: string): string {
  return `google:${purchaseToken}`;
}

/** Sends one API request. A failure is a 503, unless its status is in `invalidTokenStatuses`. */
async function callApi<Body>(
  { authClient }: GooglePlayClient,
  sendRequest: () => Promise<{ data: unknown }>,
  bodySchema: z.ZodType<Body>,
  invalidTokenStatuses: number[] = [],
): Promise<Body> {
  // Requested separately, so that a 400 for a revoked key is not taken for an invalid receipt.
  await authClient.getAccessToken().catch((error: unknown) => {
    throw new StoreUnavailableError(`Google issued no access token (${String(error)})`);
  });
  const { data } = await sendRequest().catch((error: unknown) => {
    // error.message is omitted because it can quote the URL, which holds the purchase token.
    const { status, code, response } = requestErrorSchema.parse(error);
    const reason = errorReasonSchema.safeParse(response?.data).data;
    const cause = reason ? `${status} ${reason}` : (status ?? code ?? 'no response');
    const message = `the Google Play request failed (${cause})`;
    throw status && invalidTokenStatuses.includes(status) && reason !== UNKNOWN_PACKAGE_REASON
      ? new InvalidReceiptError(message)
      : new StoreUnavailableError(message);
  });
  const parsed = bodySchema.safeParse(data);
  if (parsed.success) return parsed.data;
  throw new StoreUnavailableError(`unexpected Google Play body (${z.prettifyError(parsed.error)})`);
}

function fetchProductPurchase(
  client: GooglePlayClient,
  purchaseKey: GooglePurchaseKey,
): Promise<z.infer<typeof productPurchaseSchema>> {
  const { purchases, packageName } = client;
  return callApi(
    client,
    () => purchases.products.get({ packageName, ...purchaseKey }),
    productPurchaseSchema,
    INVALID_TOKEN_STATUSES,
  );
}

export async function verifyGooglePurchase(
  client: GooglePlayClient,
  { packId, receipt: token }: PurchaseRequest,
): Promise<VerifiedPurchase> {
  const requestedPack = getCreditPack(packId);
  const purchase = await fetchProductPurchase(client, { productId: requestedPack.id, token });
  if (purchase.purchaseState === PURCHASE_STATES.cancelled) throw new PurchaseRefundedError();
  if (purchase.purchaseState === PURCHASE_STATES.pending) {
    throw new HttpError(402, 'purchase_pending', 'Google Play has not received the payment yet.');
  }
  if (!purchase.obfuscatedExternalAccountId) {
    throw new InvalidReceiptError('missing obfuscatedExternalAccountId');
  }

  // productId is optional in the response; Google looked the token up under the requested one.
  const pack = purchase.productId ? getCreditPack(purchase.productId) : requestedPack;
  return {
    transactionId: formatTransactionId(token),
    userId: purchase.obfuscatedExternalAccountId,
    creditCount: pack.creditCount * purchase.quantity,
    isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
    googlePurchaseKey: { productId: pack.id, token },
  };
}

/** Google refunds a purchase that neither the app nor the server consumes within three days. */
export async function consumeGooglePurchase(
  client: GooglePlayClient,
  purchaseKey: GooglePurchaseKey,
): Promise<void> {
  const { purchases, packageName } = client;
  const { purchaseState, consumptionState } = await fetchProductPurchase(client, purchaseKey);
  if (purchaseState === PURCHASE_STATES.cancelled || consumptionState === CONSUMED_STATE) return;
  await callApi(
    client,
    () => purchases.products.consume({ packageName, ...purchaseKey }),
    z.unknown(),
  );
}

/** Reads every page of the 30 days that Google keeps, so that no cursor has to be stored. */
export async function listGoogleRefunds(client: GooglePlayClient): Promise<StatusChange[]> {
  const { purchases, packageName } = client;
  const refunds: StatusChange[] = [];
  let pageToken: string | undefined;
  do {
    const page = await callApi(
      client,
      () => purchases.voidedpurchases.list({ packageName, token: pageToken }),
      voidedPageSchema,
    );
    for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
      refunds.push({
        transactionId: formatTransactionId(purchaseToken),
        userId: null,
        status: 'refunded',
        refundedFraction: 1,
        changedAt: new Date(voidedTimeMillis),
      });
    }
    pageToken = page.tokenPagination?.nextPageToken;
  } while (pageToken);
  return refunds;
}
