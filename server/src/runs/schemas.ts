import { z } from 'zod';
import { analysisModeSchema } from '../analysis/schemas.js';
import { textSchema, uuidSchema } from '../commonSchemas.js';
import { MAX_IMAGE_COUNT } from '../images/schemas.js';

export const submitRequestSchema = z
  .object({
    runId: uuidSchema,
    imageIds: z
      .array(uuidSchema)
      .min(1)
      .max(MAX_IMAGE_COUNT)
      .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates'),
    mode: analysisModeSchema.optional(),
  })
  .meta({ id: 'SubmitRequest' });
export type SubmitRequest = z.infer<typeof submitRequestSchema>;

export const followUpRequestSchema = z
  .object({ id: uuidSchema, question: textSchema.min(1).max(500).meta({ id: 'FollowUpQuestion' }) })
  .meta({ id: 'FollowUpRequest' });

export const reassessmentRequestSchema = z
  .object({ id: uuidSchema })
  .meta({ id: 'ReassessmentRequest' });
