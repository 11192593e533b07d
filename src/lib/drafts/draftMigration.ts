import { z } from 'zod';
import type { AppErrorCode } from '../appError';
import { parseErrorCode } from '../errorMessages';
import { draftPhotoSchema, draftSchema, type Draft } from './draft';

/** These may no longer hold, and the form explains them from the current profile. */
const PROFILE_ERROR_CODES = ['quota_exhausted', 'insufficient_credit', 'consent_required'];

const draftV1Schema = draftSchema
  .pick({
    id: true,
    createdAt: true,
    evidenceType: true,
    mode: true,
    note: true,
    location: true,
    geoUnits: true,
  })
  .extend({
    title: z.string().nullable(),
    photos: z.array(
      draftPhotoSchema
        .pick({ id: true, draftPath: true, position: true })
        .extend({ capturedAt: z.iso.datetime({ offset: true }) }),
    ),
    queueEntry: z.object({ runId: z.string(), isSubmitUnanswered: z.boolean() }).nullable(),
    refusalCode: z.string().transform(parseErrorCode).nullable(),
  });
type DraftV1 = z.infer<typeof draftV1Schema>;

function migrateStatus(
  queueEntry: DraftV1['queueEntry'],
  errorCode: AppErrorCode | null,
): Draft['status'] {
  if (queueEntry) {
    const run = { id: queueEntry.runId, scanPhotoId: null };
    return { kind: queueEntry.isSubmitUnanswered ? 'locked' : 'queued', run };
  }
  if (!errorCode || PROFILE_ERROR_CODES.includes(errorCode)) return { kind: 'unfinished' };
  return { kind: 'rejected', errorCode };
}

function migrateDraft({ title, queueEntry, refusalCode, ...fields }: DraftV1): Draft {
  const photos = fields.photos.map(({ capturedAt, ...photo }) => ({
    ...photo,
    addedAt: fields.createdAt,
    time: { capturedAt, utcOffsetMinutes: null },
  }));
  const capturedAt = fields.photos[0]?.capturedAt ?? fields.createdAt;
  return {
    ...fields,
    status: migrateStatus(queueEntry, refusalCode),
    // Version 1 did not record this, and deleting a draft that the server never had is harmless.
    hasStartedUpload: true,
    sourceInvestigationId: null,
    title: title ?? '',
    photos,
    time: { capturedAt, utcOffsetMinutes: null, photoId: null },
    isLocationChosen: fields.location !== null || photos.some(({ position }) => position),
  };
}

/** Parses a draft of any released format into the current one. */
export const storedDraftSchema = z.union([draftSchema, draftV1Schema.transform(migrateDraft)]);
