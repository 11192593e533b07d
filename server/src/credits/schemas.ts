import { z } from 'zod';
import { errorBodySchema } from '../http/httpError.js';
import { textSchema, timestampSchema, uuidSchema } from '../commonSchemas.js';

const MAX_PACK_ID_LENGTH = 100;
const MAX_RECEIPT_LENGTH = 20_000;
export const LEDGER_PAGE_SIZE = 50;

export const creditPackSchema = z
  .object({
    id: z.string().meta({ description: 'The product ID in both stores.' }),
    creditCount: z.int().positive(),
  })
  .meta({ id: 'CreditPack' });
export type CreditPack = z.infer<typeof creditPackSchema>;

export const ledgerEntrySchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    delta: z.int().meta({
      description: 'For a refund: 0 when the balance was empty, positive when it is reversed.',
    }),
    reason: z.enum(['purchase', 'deep_used', 'refund']).meta({ id: 'LedgerReason' }),
    storeTransactionId: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerQuerySchema = z.object({
  page: z.coerce
    .number()
    .int()
    .positive()
    .optional()
    .meta({
      description: `From 1, with ${LEDGER_PAGE_SIZE} entries each. Omit it for every entry.`,
    }),
});

export const purchaseRequestSchema = z
  .object({
    platform: z.enum(['ios', 'android']).meta({ id: 'StorePlatform' }),
    packId: textSchema.min(1).max(MAX_PACK_ID_LENGTH),
    receipt: textSchema.min(1).max(MAX_RECEIPT_LENGTH).meta({
      description: 'The signed transaction (JWS) on iOS, the purchase token on Android.',
    }),
  })
  .meta({ id: 'PurchaseRequest' });
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResultSchema = z
  .object({ creditsAdded: z.int().positive(), creditBalance: z.int().min(0) })
  .meta({ id: 'PurchaseResult' });
export type PurchaseResult = z.infer<typeof purchaseResultSchema>;

export const duplicatePurchaseBodySchema = z
  .object({ ...errorBodySchema.shape, ...purchaseResultSchema.shape })
  .meta({ id: 'DuplicatePurchaseBody' });
export type DuplicatePurchaseBody = z.infer<typeof duplicatePurchaseBodySchema>;

export const appleNotificationRequestSchema = z
  .object({ signedPayload: textSchema.min(1) })
  .meta({ id: 'AppleNotificationRequest' });
