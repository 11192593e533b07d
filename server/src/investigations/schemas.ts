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
import {
  textSchema,
  timestampSchema,
  uuidSchema,
  utcOffsetMinutesSchema,
} from '../commonSchemas.js';
import { evidenceImageSchema, imageIdsSchema } from '../images/schemas.js';

const MAX_BATCH_SIZE = 50;
/** Half the circumference of the Earth. */
const MAX_ACCURACY_METERS = 20_000_000;
export const MAX_MAP_CONTEXT_COUNT = 50;

const investigationStatusSchema = z
  .enum(['draft', 'uploading', 'processing', 'complete', 'failed'])
  .meta({ id: 'InvestigationStatus' });
export type InvestigationStatus = z.infer<typeof investigationStatusSchema>;

const titleSchema = textSchema.min(1).max(80).meta({ id: 'Title' });
const noteSchema = textSchema.max(1000).meta({ id: 'Note' });
const determinationSchema = textSchema.min(1).max(80).meta({ id: 'Determination' });
const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);
const accuracyMetersSchema = z.number().min(0).max(MAX_ACCURACY_METERS);

/** Keeps a four-digit year under any UTC offset, which every ISO 8601 parser accepts. */
function isSupportedTime(time: string): boolean {
  const year = new Date(time).getUTCFullYear();
  return year >= 1000 && year <= 9998;
}

const capturedAtSchema = timestampSchema
  .refine(isSupportedTime, { error: 'must be in the years 1000 to 9998', abort: true })
  // Converted here, because PostgreSQL rejects a UTC offset of 16 hours or more.
  .overwrite((time) => new Date(time).toISOString());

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

/** True when `lat` and `lon` are both numbers, both null or both omitted. */
function isPositionPaired({ lat, lon }: { lat?: number | null; lon?: number | null }): boolean {
  return typeof lat === typeof lon;
}

export const investigationDraftSchema = z
  .object({
    id: uuidSchema,
    title: titleSchema,
    evidenceType: evidenceTypeSchema,
    mode: analysisModeSchema,
    note: noteSchema.optional(),
    lat: latSchema.optional(),
    lon: lonSchema.optional(),
    accuracyMeters: accuracyMetersSchema.optional(),
    capturedAt: capturedAtSchema.optional(),
    utcOffsetMinutes: utcOffsetMinutesSchema.optional(),
    geoUnitIds: z.array(textSchema.min(1)).max(MAX_MAP_CONTEXT_COUNT).optional(),
    sourceInvestigationId: uuidSchema.optional().meta({
      description:
        'Its hazards, findings, observation notes, tags and determination are copied. A deleted one leaves its hazards.',
    }),
  })
  .refine(isPositionPaired, 'lat and lon must be sent together')
  .refine(
    ({ lat, accuracyMeters }) => accuracyMeters === undefined || lat !== undefined,
    'accuracyMeters needs lat and lon',
  )
  .meta({ id: 'InvestigationDraft' });
export type InvestigationDraft = z.infer<typeof investigationDraftSchema>;

export const saveRequestSchema = z.object({ imageIds: imageIdsSchema }).meta({ id: 'SaveRequest' });

export const editableFieldsSchema = z.strictObject({
  title: titleSchema,
  determination: determinationSchema.nullable(),
  note: noteSchema.nullable(),
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  accuracyMeters: accuracyMetersSchema.nullable(),
  capturedAt: capturedAtSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema.nullable(),
});
export type EditableFields = z.infer<typeof editableFieldsSchema>;

export const investigationUpdateSchema = editableFieldsSchema
  .extend({
    expected: editableFieldsSchema.partial().meta({
      id: 'ExpectedFields',
      description: 'The values being replaced. A field that it omits is overwritten unchecked.',
    }),
  })
  .partial()
  .refine(isPositionPaired, 'lat and lon must be sent together')
  .meta({ id: 'InvestigationUpdate' });
export type InvestigationUpdate = z.infer<typeof investigationUpdateSchema>;

export const investigationVersionSchema = z
  .object({ id: uuidSchema, version: z.int().positive(), updatedAt: timestampSchema })
  .meta({ id: 'InvestigationVersion' });
export type InvestigationVersion = z.infer<typeof investigationVersionSchema>;

export const deletionQuerySchema = z.object({
  isDraftOnly: z.stringbool().default(false).meta({
    description: 'When true, a submitted or saved record is kept, and gives 404.',
  }),
});

export const investigationBatchQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(uuidSchema).max(MAX_BATCH_SIZE))
    .meta({ description: `Up to ${MAX_BATCH_SIZE} comma-separated IDs.` }),
});
