import { z } from 'zod';

/** Every `code` of an error response. The app's error table is exhaustive over this enum. */
export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'body_too_large',
    'not_found',
    'rate_limited',
    'internal_error',

    'unauthorized',
    'account_deleted',
    'invalid_identity_token',
    'identity_provider_unavailable',
    'consent_required',
    'consent_outdated',

    'investigation_deleted',
    'already_submitted',
    'edit_conflict',
    'record_limit',
    'draft_limit',
    'tag_limit',
    'note_limit',
    'report_limit',

    'invalid_image',
    'image_too_large',
    'image_too_narrow',
    'unsupported_image_format',
    'images_missing',
    'draft_image_limit',
    'account_image_limit',
    'upload_busy',

    'quota_exhausted',
    'insufficient_credit',
    'balance_reserved',
    'model_busy',
    'uncharged_run_limit',
    'follow_up_limit',
    'follow_up_pending',
    'follow_up_unavailable',

    'invalid_receipt',
    'account_mismatch',
    'unknown_product',
    'duplicate_purchase',
    'purchase_pending',
    'purchase_refunded',
    'sandbox_limit',
    'store_unavailable',

    'geo_unit_not_found',
    'map_context_limit',

    'no_challenge',
    'challenge_changed',
  ])
  .meta({ id: 'ErrorCode' });
export type ErrorCode = z.infer<typeof errorCodeSchema>;
