import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { AnalysisMode, InvestigationDraft } from '../api/generated/types.gen';
import { zAnalysisMode, zEvidenceType, zNote } from '../api/generated/zod.gen';
import { parseErrorCode } from '../errorMessages';
import { formatDateTime } from '../formatting';
import { EVIDENCE_LABELS } from '../investigations/labels';
import { findTextError } from '../textLimits';

export const PHOTO_LIMITS: Record<AnalysisMode, number> = { quick: 1, deep: 6 };

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

const draftPhotoSchema = z.object({
  id: z.string(),
  /** Relative to the photo storage. */
  draftPath: z.string(),
  capturedAt: z.iso.datetime({ offset: true }),
  position: coordinatesSchema.nullable(),
});

const draftLocationSchema = coordinatesSchema.extend({
  accuracyMeters: z.number().nullable(),
  /** The photo whose EXIF data gave the position, if one did. */
  photoId: z.string().nullable(),
});

const draftGeoUnitSchema = z.object({
  id: z.string(),
  name: z.string(),
  ageName: z.string().nullable(),
  ageTop_Ma: z.number().nullable(),
  ageBottom_Ma: z.number().nullable(),
  color: z.string().nullable(),
});

const queueEntrySchema = z.object({
  runId: z.string(),
  /** True from just before the submit is sent until the server answers it. */
  isSubmitUnanswered: z.boolean(),
});

/** The stored format. A change needs a new format version and a migration. */
export const draftSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** Null until the user names the draft. */
  title: z.string().nullable(),
  evidenceType: zEvidenceType,
  mode: zAnalysisMode,
  note: z.string(),
  photos: z.array(draftPhotoSchema),
  location: draftLocationSchema.nullable(),
  geoUnits: z.array(draftGeoUnitSchema),
  queueEntry: queueEntrySchema.nullable(),
  /** The error code with which the last submit was rejected. */
  refusalCode: z.string().transform(parseErrorCode).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type DraftLocation = z.infer<typeof draftLocationSchema>;
export type DraftGeoUnit = z.infer<typeof draftGeoUnitSchema>;
export type QueuedDraft = Draft & { queueEntry: z.infer<typeof queueEntrySchema> };

export function createEmptyDraft(mode: AnalysisMode): Draft {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    title: null,
    evidenceType: 'rock',
    mode,
    note: '',
    photos: [],
    location: null,
    geoUnits: [],
    queueEntry: null,
    refusalCode: null,
  };
}

export function isQueued(draft: Draft): draft is QueuedDraft {
  return draft.queueEntry !== null;
}

/** The server may already have accepted a locked draft, so an edit would be lost. */
export function isLocked(draft: Draft): boolean {
  return draft.queueEntry?.isSubmitUnanswered === true;
}

export function hasContent({ photos, note, location, geoUnits }: Draft): boolean {
  return photos.length > 0 || note.trim() !== '' || location !== null || geoUnits.length > 0;
}

export function isSubmittable({ photos, mode, note }: Draft): boolean {
  return photos.length > 0 && photos.length <= PHOTO_LIMITS[mode] && !findTextError(note, zNote);
}

export function getCaptureTime(draft: Draft): string {
  return draft.photos[0]?.capturedAt ?? draft.createdAt;
}

export function getDraftTitle(draft: Draft): string {
  return (
    draft.title ??
    `${EVIDENCE_LABELS[draft.evidenceType]}, ${formatDateTime(getCaptureTime(draft))}`
  );
}

export function buildCreateRequest(draft: Draft): InvestigationDraft {
  return {
    id: draft.id,
    title: getDraftTitle(draft),
    evidenceType: draft.evidenceType,
    mode: draft.mode,
    note: draft.note,
    lat: draft.location?.lat,
    lon: draft.location?.lon,
    capturedAt: getCaptureTime(draft),
    geoUnitIds: draft.geoUnits.map(({ id }) => id),
  };
}
