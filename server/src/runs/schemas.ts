import { z } from 'zod';
import { analysisModeSchema } from '../analysis/schemas.js';
import { textSchema, uuidSchema } from '../commonSchemas.js';
import { imageIdsSchema } from '../images/schemas.js';

export const submitRequestSchema = z
  .object({
    runId: uuidSchema,
    imageIds: imageIdsSchema.min(1),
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
