import { z } from 'zod';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { listLedgerEntries } from './ledgerQueries.js';
import { CREDIT_PACKS } from './packs.js';
import { verifyPurchase } from './purchases.js';
import {
  appleNotificationRequestSchema,
  creditPackSchema,
  duplicatePurchaseBodySchema,
  ledgerEntrySchema,
  ledgerQuerySchema,
  purchaseRequestSchema,
  purchaseResultSchema,
} from './schemas.js';
import { handleAppleNotification } from './storeNotifications.js';

export const storeRoutes = [
  defineRoute(
    {
      operationId: 'listCreditPacks',
      summary: 'List the credit packs, smallest first',
      method: 'get',
      path: '/store/packs',
      response: z.array(creditPackSchema),
    },
    () => CREDIT_PACKS,
  ),
  defineRoute(
    {
      operationId: 'listLedgerEntries',
      summary: 'List purchases, uses and refunds, newest first',
      method: 'get',
      path: '/store/history',
      query: ledgerQuerySchema,
      response: z.array(ledgerEntrySchema),
    },
    ({ userId, query }, { pool }) => listLedgerEntries(pool, userId, query.page),
  ),
  defineRoute(
    {
      operationId: 'verifyPurchase',
      summary: 'Verify a store receipt and credit it once',
      method: 'post',
      path: '/store/verify',
      body: purchaseRequestSchema,
      response: purchaseResultSchema,
      errors: {
        402: '`purchase_pending`: send the receipt again when the payment completes',
        403: '`account_mismatch`: the receipt is valid only for the account that bought it',
        409: '`duplicate_purchase`, with the `creditsAdded` and `creditBalance` of the first response',
        422: '`invalid_receipt`, `unknown_product`, `purchase_refunded`, `sandbox_limit`',
        429: '`rate_limited`: send the receipt again later',
        503: '`store_unavailable`: send the receipt again later',
      },
      errorSchemas: { 409: duplicatePurchaseBodySchema },
    },
    ({ userId, body }, dependencies) => verifyPurchase(dependencies, userId, body),
  ),
  definePublicRoute(
    {
      operationId: 'receiveAppleNotification',
      summary: 'Receive an App Store Server Notification (version 2)',
      method: 'post',
      path: '/store/notifications/apple',
      body: appleNotificationRequestSchema,
      errors: { 422: '`invalid_receipt`, `unknown_product`', 503: '`store_unavailable`' },
    },
    ({ body }, dependencies) => handleAppleNotification(dependencies, body.signedPayload),
  ),
];
