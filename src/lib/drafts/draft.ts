import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import type { EvidenceType, Investigation, InvestigationDraft } from '../api/generated/types.gen';
import { zAnalysisMode, zEvidenceType, zNote, zTitle } from '../api/generated/zod.gen';
import { parseErrorCode } from '../errorMessages';
import { createPhoneTime, type CaptureTime } from '../investigations/captureTime';
import { generateTitle } from '../investigations/titles';
import { findTextError } from '../textLimits';

export const MAX_PHOTO_COUNT = 6;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

const captureTimeSchema = z.object({
  capturedAt: z.iso.datetime({ offset: true }),
  utcOffsetMinutes: z.number().nullable(),
});

/** The photo that supplied the value, if one did. */
const sourceShape = { photoId: z.string().nullable() };

export const draftPhotoSchema = z.object({
  id: z.string(),
  /** Relative to the photo storage. */
  draftPath: z.string(),
  /** In pixels. Version 1 did not store them. */
  width: z.number().optional(),
  height: z.number().optional(),
  addedAt: z.iso.datetime(),
  time: captureTimeSchema.nullable(),
  position: coordinatesSchema.nullable(),
});

const draftGeoUnitSchema = z.object({
  id: z.string(),
  name: z.string(),
  ageName: z.string().nullable(),
  ageTop_Ma: z.number().nullable(),
  ageBottom_Ma: z.number().nullable(),
  color: z.string().nullable(),
  // Version 1 did not store these three.
  lithology: z.string().nullish(),
  description: z.string().nullish(),
  sourceCitation: z.string().optional(),
});

/** The analysis that the user asked for. Save only has none. */
const runSchema = z.object({
  id: z.string(),
  /** The photo that a Quick Scan analyses when there are several. */
  scanPhotoId: z.string().nullable(),
});

/** draftTransitions.ts explains each kind, and holds every change from one to another. */
const statusSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unfinished') }),
  z.object({ kind: z.literal(['queued', 'locked', 'saved']), run: runSchema.nullable() }),
  z.object({ kind: z.literal('rejected'), errorCode: z.string().transform(parseErrorCode) }),
]);

/** The stored format. A change needs a migration in draftMigration.ts. */
export const draftSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  status: statusSchema,
  /** Set before the first request, after which the server may hold a copy. */
  hasStartedUpload: z.boolean(),
  /** The Quick Scan from which a Deep Analysis inherits. */
  sourceInvestigationId: z.string().nullable(),
  /** As typed. An empty one is replaced by a generated title. */
  title: z.string(),
  evidenceType: zEvidenceType,
  mode: zAnalysisMode,
  note: z.string(),
  photos: z.array(draftPhotoSchema),
  /** Null until the first photo, a correction or the closing of the form sets it. */
  time: captureTimeSchema.extend(sourceShape).nullable(),
  location: coordinatesSchema
    .extend({ accuracyMeters: z.number().nullable(), ...sourceShape })
    .nullable(),
  /** The user added, typed or removed the location, so nothing else may change it. */
  isLocationChosen: z.boolean(),
  geoUnits: z.array(draftGeoUnitSchema),
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type DraftGeoUnit = z.infer<typeof draftGeoUnitSchema>;
type DraftRun = z.infer<typeof runSchema>;

export function createEmptyDraft(evidenceType: EvidenceType): Draft {
  return {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    status: { kind: 'unfinished' },
    hasStartedUpload: false,
    sourceInvestigationId: null,
    title: '',
    evidenceType,
    mode: 'quick',
    note: '',
    photos: [],
    time: null,
    location: null,
    isLocationChosen: false,
    geoUnits: [],
  };
}

export function isQueued({ status }: Draft): boolean {
  return 'run' in status;
}

/** The server has accepted the draft, or may have, so an edit would be lost. */
export function isLocked({ status }: Draft): boolean {
  return status.kind === 'locked' || status.kind === 'saved';
}

export function getRun({ status }: Draft): DraftRun | null {
  return 'run' in status ? status.run : null;
}

export function isSaveOnly(draft: Draft): boolean {
  return isQueued(draft) && !getRun(draft);
}

export function listAnalyzedPhotoIds({ photos, mode }: Draft, run: DraftRun): string[] {
  const ids = photos.map(({ id }) => id);
  return mode === 'deep' || ids.length === 1 ? ids : ids.filter((id) => id === run.scanPhotoId);
}

/** A location that the form added by itself is not content. */
export function hasContent(draft: Draft): boolean {
  return (
    draft.photos.length + draft.geoUnits.length > 0 ||
    `${draft.title}${draft.note}`.trim() !== '' ||
    (draft.isLocationChosen && draft.location !== null)
  );
}

/** True when `draft` has content that `record` lacks. A photo's time counts only with its photo. */
export function hasUnsentContent(draft: Draft, record: Investigation): boolean {
  const { photos, geoUnits, title, note, time } = draft;
  const location = draft.isLocationChosen ? draft.location : null;
  return (
    photos.some(({ id }) => !record.images.some((image) => image.id === id)) ||
    geoUnits.some(({ id }) => !record.mapContexts.some(({ geoUnitId }) => geoUnitId === id)) ||
    !['', record.title].includes(title.trim()) ||
    !['', record.note].includes(note.trim()) ||
    (location !== null && (location.lat !== record.lat || location.lon !== record.lon)) ||
    (time?.photoId === null && Date.parse(time.capturedAt) !== Date.parse(record.capturedAt))
  );
}

export function findTextErrors({ title, note }: Draft): { title?: string; note?: string } {
  return {
    title: title.trim() === '' ? undefined : findTextError(title, zTitle),
    note: findTextError(note, zNote),
  };
}

export function isSavable(draft: Draft): boolean {
  const errors = findTextErrors(draft);
  return hasContent(draft) && !errors.title && !errors.note;
}

export function getCaptureTime({ time, createdAt }: Draft): CaptureTime {
  if (!time) return createPhoneTime(createdAt);
  return { capturedAt: time.capturedAt, utcOffsetMinutes: time.utcOffsetMinutes };
}

export function getDraftTitle(draft: Draft): string {
  return draft.title.trim() || generateTitle(draft.evidenceType, getCaptureTime(draft));
}

export function buildCreateRequest(draft: Draft): InvestigationDraft {
  const { id, evidenceType, mode, note, location, sourceInvestigationId } = draft;
  const { capturedAt, utcOffsetMinutes } = getCaptureTime(draft);
  return {
    id,
    title: getDraftTitle(draft),
    evidenceType,
    mode,
    note,
    capturedAt,
    utcOffsetMinutes: utcOffsetMinutes ?? undefined,
    lat: location?.lat,
    lon: location?.lon,
    accuracyMeters: location?.accuracyMeters ?? undefined,
    geoUnitIds: draft.geoUnits.map((unit) => unit.id),
    sourceInvestigationId: sourceInvestigationId ?? undefined,
  };
}
