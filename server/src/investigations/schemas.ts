import { z } from 'zod';
import {
  analysisModeSchema,
  analysisResultSchema,
  evidenceTypeSchema,
  failureCodeSchema,
  findingSchema,
  followUpSchema,
  hazardNoticeSchema,
  observationMarkSchema,
} from '../analysis/schemas.js';
import { textSchema, timestampSchema, uuidSchema } from '../commonSchemas.js';
import { evidenceImageSchema } from '../images/schemas.js';

const MAX_BATCH_SIZE = 50;
export const MAX_MAP_CONTEXT_COUNT = 50;

const investigationStatusSchema = z
  .enum(['draft', 'uploading', 'processing', 'complete', 'failed'])
  .meta({ id: 'InvestigationStatus' });
export type InvestigationStatus = z.infer<typeof investigationStatusSchema>;

const titleSchema = textSchema.min(1).max(80).meta({ id: 'Title' });
const noteSchema = textSchema.max(1000).meta({ id: 'Note' });
const tagSchema = textSchema.min(1).max(40).meta({ id: 'Tag' });
const observationTextSchema = textSchema.min(1).max(2000).meta({ id: 'ObservationText' });

/** Keeps the first spelling of tags that differ only in case. */
function mergeDuplicateTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const key = tag.normalize().toLowerCase();
    if (!tagsByKey.has(key)) tagsByKey.set(key, tag);
  }
  return [...tagsByKey.values()];
}

const tagListSchema = z
  .array(tagSchema)
  .overwrite(mergeDuplicateTags)
  .max(20)
  .meta({ id: 'TagList' });

const userObservationSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    text: z.string(),
    resultId: uuidSchema.nullable(),
    verificationStepIndex: z.int().min(0).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'UserObservation' });
export type UserObservation = z.infer<typeof userObservationSchema>;

/** The text of a map unit, which an attachment copies. */
export const geoUnitSummarySchema = z.object({
  name: z.string(),
  lithology: z.string().nullable(),
  ageName: z.string().nullable(),
  ageTop_Ma: z.number().nullable(),
  ageBottom_Ma: z.number().nullable(),
  description: z.string().nullable(),
  color: z.string().nullable(),
  sourceCitation: z.string(),
});
export type GeoUnitSummary = z.infer<typeof geoUnitSummarySchema>;

const mapContextSchema = z
  .object({
    id: uuidSchema,
    investigationId: uuidSchema,
    geoUnitId: z.string(),
    ...geoUnitSummarySchema.shape,
    capturedAt: timestampSchema,
    isAddedAfterAnalysis: z.boolean(),
  })
  .meta({ id: 'MapContext' });

export const investigationSchema = z
  .object({
    id: uuidSchema,
    userId: uuidSchema,
    version: z.int().positive(),
    title: z.string(),
    evidenceType: evidenceTypeSchema,
    mode: analysisModeSchema,
    status: investigationStatusSchema,
    note: z.string().nullable(),
    isNoteChangedAfterAnalysis: z.boolean(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    accuracyMeters: z.number().nullable(),
    tags: z.array(z.string()),
    determination: z.string().nullable(),
    sourceInvestigationId: uuidSchema.nullable(),
    capturedAt: timestampSchema,
    utcOffsetMinutes: z.int().nullable(),
    savedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    images: z.array(evidenceImageSchema),
    analyzedImageIds: z.array(uuidSchema).meta({ description: 'The images of the latest run.' }),
    pendingObservations: z.array(z.string()).nullable().meta({
      description: 'The observations of the run in progress, once they exist.',
    }),
    pendingObservationMarks: z.array(observationMarkSchema).nullable(),
    result: analysisResultSchema.nullable(),
    previousResults: z.array(analysisResultSchema).meta({
      description: 'The results that reassessments superseded, newest first.',
    }),
    findings: z.array(findingSchema).meta({
      description:
        'Of every result. An inherited one has the resultId of the source investigation.',
    }),
    failureCode: failureCodeSchema.nullable(),
    hazardNotices: z.array(hazardNoticeSchema),
    userObservations: z.array(userObservationSchema),
    followUps: z.array(followUpSchema),
    followUpCount: z.int().min(0).meta({ description: 'Counts answered follow-ups only.' }),
    mapContexts: z.array(mapContextSchema),
  })
  .meta({ id: 'Investigation' });
export type Investigation = z.infer<typeof investigationSchema>;

export const investigationDraftSchema = z
  .object({
    id: uuidSchema,
    title: titleSchema,
    evidenceType: evidenceTypeSchema,
    mode: analysisModeSchema,
    note: noteSchema.optional(),
    lat: z.number().min(-90).max(90).optional(),
    lon: z.number().min(-180).max(180).optional(),
    capturedAt: timestampSchema.optional(),
    geoUnitIds: z.array(textSchema.min(1)).max(MAX_MAP_CONTEXT_COUNT).optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'lat and lon must be sent together',
  })
  // ISO 8601 has a year 0000, and PostgreSQL does not.
  .refine(({ capturedAt }) => !capturedAt?.startsWith('0000'), {
    path: ['capturedAt'],
    error: 'must not be in year 0000',
  })
  .meta({ id: 'InvestigationDraft' });
export type InvestigationDraft = z.infer<typeof investigationDraftSchema>;

export const investigationUpdateSchema = z
  .object({ title: titleSchema.optional(), tags: tagListSchema.optional() })
  .meta({ id: 'InvestigationUpdate' });
export type InvestigationUpdate = z.infer<typeof investigationUpdateSchema>;

export const investigationVersionSchema = z
  .object({ id: uuidSchema, version: z.int().positive(), updatedAt: timestampSchema })
  .meta({ id: 'InvestigationVersion' });
export type InvestigationVersion = z.infer<typeof investigationVersionSchema>;

export const investigationBatchQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(uuidSchema).max(MAX_BATCH_SIZE))
    .meta({ description: `Up to ${MAX_BATCH_SIZE} comma-separated IDs.` }),
});

export const observationParamsSchema = z.object({ id: uuidSchema, observationId: uuidSchema });

export const observationRequestSchema = z
  .object({
    id: uuidSchema,
    text: observationTextSchema,
    verificationStepIndex: z.int().min(0).optional(),
  })
  .meta({ id: 'ObservationRequest' });
export type ObservationRequest = z.infer<typeof observationRequestSchema>;

export const observationUpdateSchema = z.object({ text: observationTextSchema });

export const reportRequestSchema = z.object({
  reason: textSchema.min(1).max(500).meta({ id: 'ReportReason' }),
});
