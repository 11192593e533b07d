import { z } from 'zod';
import { textSchema, timestampSchema, uuidSchema } from '../http/schemas.js';
import { MAX_IMAGE_COUNT } from '../images/schemas.js';

export const confidenceSchema = z.enum(['high', 'medium', 'low']).meta({ id: 'Confidence' });
export type Confidence = z.infer<typeof confidenceSchema>;

/** Ordered by urgency. */
export const hazardSchema = z
  .enum(['possible_ordnance', 'unstable_face', 'fibrous_material', 'possible_toxic_mineral'])
  .meta({ id: 'Hazard' });
export type Hazard = z.infer<typeof hazardSchema>;

export const hazardNoticeSchema = z
  .object({ hazard: hazardSchema, title: z.string(), message: z.string() })
  .meta({ id: 'HazardNotice' });
export type HazardNotice = z.infer<typeof hazardNoticeSchema>;

export const failureCodeSchema = z
  .enum([
    'timeout',
    'unusable_evidence',
    'invalid_output',
    'model_refused',
    'model_unavailable',
    'insufficient_credit',
    'internal_error',
  ])
  .meta({ id: 'FailureCode' });
export type FailureCode = z.infer<typeof failureCodeSchema>;

const candidateSchema = z
  .object({
    label: z.string(),
    confidence: confidenceSchema,
    reasoning: z.string(),
    observationNumbers: z.array(z.int().positive()),
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;

const confidenceCapReasonSchema = z
  .object({
    code: z.enum(['single_image', 'blurred_image', 'no_scale_reference', 'rare_claim']),
    photoNumbers: z.array(z.int().positive()),
  })
  .meta({ id: 'ConfidenceCapReason' });
export type ConfidenceCapReason = z.infer<typeof confidenceCapReasonSchema>;

const verificationTestSchema = z
  .object({ name: z.string(), safetyNote: z.string().nullable() })
  .meta({ id: 'VerificationTest' });
export type VerificationTest = z.infer<typeof verificationTestSchema>;

const resultContentSchema = z.object({
  observations: z.array(z.string()),
  primary: candidateSchema,
  alternatives: z.array(candidateSchema),
  limitations: z.array(z.string()),
  verificationSteps: z.array(z.string()),
  verificationTests: z.array(verificationTestSchema).meta({
    description: 'One for each entry of verificationSteps, in the same order.',
  }),
  comparison: z.string().nullable(),
  confidenceCapReasons: z.array(confidenceCapReasonSchema),
  modelName: z.string(),
});
export type ResultContent = z.infer<typeof resultContentSchema>;

export const analysisResultSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    ...resultContentSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: 'AnalysisResult' });

export const followUpSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    question: z.string(),
    answer: z.string().nullable(),
    status: z.enum(['pending', 'answered', 'failed']),
    failureCode: failureCodeSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FollowUp' });

export const submitRequestSchema = z
  .object({
    runId: uuidSchema,
    imageIds: z
      .array(uuidSchema)
      .min(1)
      .max(MAX_IMAGE_COUNT)
      .refine((ids) => new Set(ids).size === ids.length, 'must not contain duplicates'),
  })
  .meta({ id: 'SubmitRequest' });

export const followUpRequestSchema = z
  .object({ id: uuidSchema, question: textSchema.min(1).max(500).meta({ id: 'FollowUpQuestion' }) })
  .meta({ id: 'FollowUpRequest' });
export type FollowUpRequest = z.infer<typeof followUpRequestSchema>;
