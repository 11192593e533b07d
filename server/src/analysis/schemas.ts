import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../commonSchemas.js';

export const evidenceTypeSchema = z
  .enum(['rock', 'outcrop', 'core', 'structure', 'map', 'field_note'])
  .meta({ id: 'EvidenceType' });
export type EvidenceType = z.infer<typeof evidenceTypeSchema>;

export const analysisModeSchema = z.enum(['quick', 'deep']).meta({ id: 'AnalysisMode' });
export type AnalysisMode = z.infer<typeof analysisModeSchema>;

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
    'consent_withdrawn',
    'internal_error',
  ])
  .meta({ id: 'FailureCode' });
export type FailureCode = z.infer<typeof failureCodeSchema>;

const candidateSchema = z
  .object({
    label: z.string(),
    description: z.string().nullable(),
    isRareClaim: z.boolean(),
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

const markCoordinateSchema = z.number().min(0).max(1000);

export const observationMarkSchema = z
  .object({
    photoNumber: z
      .int()
      .positive()
      .meta({ description: 'A position in analyzedImageIds, from 1.' }),
    point: z.object({ x: markCoordinateSchema, y: markCoordinateSchema }).nullable().meta({
      description: 'Thousandths across and down the photo. Null for the whole subject.',
    }),
  })
  .meta({ id: 'ObservationMark' });
export type ObservationMark = z.infer<typeof observationMarkSchema>;

const testOutcomeSchema = z
  .object({
    text: z.string(),
    candidateNumbers: z.array(z.int().positive()).meta({
      description: 'The candidates that could give this outcome; 1 is the primary.',
    }),
  })
  .meta({ id: 'TestOutcome' });

const verificationTestSchema = z
  .object({
    fieldTest: z.string().meta({ description: 'The key in the catalogue of field tests.' }),
    name: z.string(),
    safetyNote: z.string().nullable(),
    householdMethod: z.string().nullable(),
    outcomes: z.array(testOutcomeSchema).meta({
      description: 'The test says nothing about a candidate that no outcome lists.',
    }),
    isDisabled: z.boolean().meta({ description: 'True when a hazard of the record excludes it.' }),
  })
  .meta({ id: 'VerificationTest' });
export type VerificationTest = z.infer<typeof verificationTestSchema>;

export const findingSchema = z
  .object({
    resultId: uuidSchema,
    stepIndex: z.int().min(0),
    testName: z.string(),
    instruction: z.string(),
    kind: z.enum(['outcome', 'other', 'unclear']).meta({ id: 'FindingKind' }),
    outcomeIndex: z.int().min(0).nullable(),
    text: z.string().nullable().meta({
      description: 'The text of the outcome, or of the user. Null when `kind` is "unclear".',
    }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Finding' });
export type Finding = z.infer<typeof findingSchema>;

const resultContentSchema = z.object({
  analyzedImageIds: z.array(uuidSchema),
  observations: z.array(z.string()),
  observationMarks: z.array(observationMarkSchema).meta({
    description: 'One for each entry of observations, in the same order.',
  }),
  isSameSubject: z.boolean().meta({ description: 'When false, the candidates are for photo 1.' }),
  primary: candidateSchema,
  alternatives: z.array(candidateSchema),
  limitations: z.array(z.string()),
  verificationSteps: z.array(z.string()),
  verificationTests: z.array(verificationTestSchema).meta({
    description: 'One for each entry of verificationSteps, in the same order.',
  }),
  comparison: z.string().nullable(),
  noteAnswer: z.string().nullable(),
  priorFindings: z.array(findingSchema).meta({
    description: 'The findings that the model was given, as they were then.',
  }),
  confidenceCapReasons: z.array(confidenceCapReasonSchema),
  modelName: z.string(),
});
export type ResultContent = z.infer<typeof resultContentSchema>;

/** The part of a result that comes from the observation call. */
export type ObservedEvidence = Pick<
  ResultContent,
  | 'analyzedImageIds'
  | 'observations'
  | 'observationMarks'
  | 'isSameSubject'
  | 'confidenceCapReasons'
>;

export const analysisResultSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    ...resultContentSchema.shape,
    createdAt: timestampSchema,
  })
  .meta({ id: 'AnalysisResult' });
export type AnalysisResult = z.infer<typeof analysisResultSchema>;

export const followUpSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    kind: z.enum(['question', 'reassessment']).meta({ id: 'FollowUpKind' }),
    question: z.string(),
    answer: z.string().nullable(),
    status: z.enum(['pending', 'answered', 'failed']),
    failureCode: failureCodeSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'FollowUp' });
