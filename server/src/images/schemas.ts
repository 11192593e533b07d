import { z } from 'zod';
import { binarySchema, textSchema, uuidSchema } from '../commonSchemas.js';

export const MAX_IMAGE_COUNT = 6;
/** An unfinished draft also holds the photos that the user has since replaced. */
export const MAX_DRAFT_IMAGE_COUNT = 30;

export const imageIdsSchema = z
  .array(uuidSchema)
  .max(MAX_IMAGE_COUNT)
  .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates');

export const evidenceImageSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    storageKey: z.string(),
    width: z.int().positive(),
    height: z.int().positive(),
    order: z.int().min(1).max(MAX_IMAGE_COUNT),
  })
  .meta({ id: 'EvidenceImage' });
export type EvidenceImage = z.infer<typeof evidenceImageSchema>;

export const imageUploadSchema = z.object({ id: uuidSchema, file: binarySchema });

export const imageParamsSchema = z.object({ storageKey: textSchema });

export const imageQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type ImageSize = z.infer<typeof imageQuerySchema>['size'];
