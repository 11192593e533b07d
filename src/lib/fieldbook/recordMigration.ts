import { z } from 'zod';
import { zInvestigation } from '../api/generated/zod.gen';

const anyObjectSchema = z.looseObject({});

/** The parts of a version 1 record that the migration reads or extends. */
const recordV1Schema = z.looseObject({
  findings: z.undefined().optional(),
  images: z.array(z.looseObject({ id: z.string() })),
  result: z
    .looseObject({
      id: z.string(),
      observations: z.array(z.string()),
      primary: anyObjectSchema,
      alternatives: z.array(anyObjectSchema),
      verificationTests: z.array(anyObjectSchema),
      confidenceCapReasons: z.array(z.looseObject({ code: z.string() })),
    })
    .nullable(),
  userObservations: z.array(z.looseObject({ verificationStepIndex: z.number().nullable() })),
  followUps: z.array(anyObjectSchema),
});
type RecordV1 = z.infer<typeof recordV1Schema>;

function migrateResult(
  result: NonNullable<RecordV1['result']>,
  analyzedImageIds: string[],
): object {
  const isRareClaim = result.confidenceCapReasons.some(({ code }) => code === 'rare_claim');
  return {
    ...result,
    analyzedImageIds,
    observationMarks: result.observations.map(() => ({ photoNumber: 1, point: null })),
    isSameSubject: true,
    noteAnswer: null,
    priorFindings: [],
    primary: { ...result.primary, description: null, isRareClaim },
    alternatives: result.alternatives.map((alternative) => ({
      ...alternative,
      description: null,
      isRareClaim: false,
    })),
    verificationTests: result.verificationTests.map((test) => ({
      ...test,
      fieldTest: '',
      householdMethod: null,
      outcomes: [],
      isDisabled: false,
    })),
  };
}

/** Gives the new fields empty values. The server's migration raised the version, so sync fills them. */
function migrateRecord({ result, ...record }: RecordV1): unknown {
  const analyzedImageIds = record.images.map(({ id }) => id);
  return {
    ...record,
    analyzedImageIds,
    accuracyMeters: null,
    determination: null,
    findings: [],
    isNoteChangedAfterAnalysis: false,
    pendingObservationMarks: null,
    previousResults: [],
    savedAt: null,
    sourceInvestigationId: null,
    utcOffsetMinutes: null,
    result: result && migrateResult(result, analyzedImageIds),
    followUps: record.followUps.map((followUp) => ({ ...followUp, kind: 'question' })),
    userObservations: record.userObservations.map((observation) => ({
      ...observation,
      resultId: result && observation.verificationStepIndex !== null ? result.id : null,
    })),
  };
}

export const storedRecordSchema = z.union([
  zInvestigation,
  recordV1Schema.transform(migrateRecord).pipe(zInvestigation),
]);
