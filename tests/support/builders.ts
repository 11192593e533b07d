import { randomUUID } from 'node:crypto';
import type {
  AnalysisResult,
  EvidenceImage,
  FollowUp,
  Investigation,
  LedgerEntry,
  Profile,
  UserObservation,
} from '@/src/lib/api/generated/types.gen';
import { createEmptyDraft, type Draft, type DraftPhoto } from '@/src/lib/drafts/draft';
import type { PickedPhoto } from '@/src/services/photoPicker';

/** A Saturday. Screen tests start their clock here. */
export const NOW = '2027-01-09T09:38:00.000Z';
export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const PROCESSING = { status: 'processing', result: null, failureCode: null } as const;

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    authSubject: 'apple:1',
    provider: 'apple',
    email: 'mary@example.com',
    displayName: 'Mary Anning',
    createdAt: NOW,
    creditBalance: 2,
    streak: 0,
    lastChallengeDate: null,
    quickScanLimit: 5,
    quickScansRemaining: 4,
    quickScansResetAt: '2027-01-11T00:00:00.000Z',
    hasAiConsent: true,
    consentVersion: 0,
    modelProviderName: 'Example Provider',
    ...fields,
  };
}

export function buildImage(fields: Partial<EvidenceImage> = {}): EvidenceImage {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    storageKey: `${randomUUID()}.jpg`,
    width: 2048,
    height: 1536,
    order: 1,
    ...fields,
  };
}

export function buildResult(fields: Partial<AnalysisResult> = {}): AnalysisResult {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    analyzedImageIds: [],
    observations: ['Coarse crystals interlock.', 'Grey glassy grains fill the gaps.'],
    observationMarks: [
      { photoNumber: 1, point: null },
      { photoNumber: 1, point: null },
    ],
    isSameSubject: true,
    primary: {
      label: 'Granite',
      description: null,
      isRareClaim: false,
      confidence: 'medium',
      reasoning: 'It cooled slowly.',
      observationNumbers: [1],
    },
    alternatives: [
      {
        label: 'Syenite',
        description: null,
        isRareClaim: false,
        confidence: 'low',
        reasoning: 'It may lack quartz.',
        observationNumbers: [2],
      },
    ],
    limitations: ['Hardness is unknown.'],
    verificationSteps: ['Scratch a grey grain.'],
    verificationTests: [
      {
        fieldTest: 'scratch_hardness',
        name: 'Scratch hardness',
        safetyNote: 'Point the blade away from you.',
        householdMethod: null,
        outcomes: [],
        isDisabled: false,
      },
    ],
    comparison: null,
    noteAnswer: null,
    priorFindings: [],
    confidenceCapReasons: [{ code: 'single_image', photoNumbers: [1] }],
    modelName: 'example-vision',
    createdAt: NOW,
    ...fields,
  };
}

/** A complete Quick Scan. */
export function buildRecord(fields: Partial<Investigation> = {}): Investigation {
  const images = fields.images ?? [buildImage()];
  const analyzedImageIds = images.map(({ id }) => id);
  return {
    id: randomUUID(),
    userId: USER_ID,
    version: 1,
    title: 'Quarry block',
    evidenceType: 'rock',
    mode: 'quick',
    status: 'complete',
    note: null,
    lat: null,
    lon: null,
    accuracyMeters: null,
    isNoteChangedAfterAnalysis: false,
    determination: null,
    sourceInvestigationId: null,
    utcOffsetMinutes: null,
    savedAt: null,
    tags: [],
    capturedAt: NOW,
    createdAt: NOW,
    updatedAt: NOW,
    images,
    analyzedImageIds,
    pendingObservations: null,
    pendingObservationMarks: null,
    result: buildResult({ analyzedImageIds }),
    previousResults: [],
    findings: [],
    failureCode: null,
    hazardNotices: [],
    userObservations: [],
    followUps: [],
    followUpCount: 0,
    mapContexts: [],
    ...fields,
  };
}

function buildDraftPhoto(draftId: string): DraftPhoto {
  const id = randomUUID();
  return {
    id,
    draftPath: `${USER_ID}/drafts/${draftId}/${id}.jpg`,
    addedAt: NOW,
    time: { capturedAt: NOW, utcOffsetMinutes: 0 },
    position: null,
  };
}

/** A Quick Scan draft that is not queued. */
export function buildDraft({
  photoCount = 1,
  ...fields
}: Partial<Draft> & { photoCount?: number } = {}): Draft {
  const draft = { ...createEmptyDraft('rock'), title: 'Creek bed boulder', ...fields };
  return {
    ...draft,
    photos: Array.from({ length: photoCount }, () => buildDraftPhoto(draft.id)),
    ...fields,
  };
}

export function buildPickedPhoto(fields: Partial<PickedPhoto> = {}): PickedPhoto {
  return {
    uri: 'file:///picker/photo.jpg',
    fileName: 'photo.jpg',
    format: 'jpeg',
    byteCount: 2_000_000,
    width: 4032,
    height: 3024,
    exif: {},
    ...fields,
  };
}

/** An answered follow-up. */
export function buildFollowUp(fields: Partial<FollowUp> = {}): FollowUp {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    kind: 'question',
    question: 'Is the grey mineral quartz?',
    answer: 'Its glassy lustre favours quartz.',
    status: 'answered',
    failureCode: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildUserObservation(fields: Partial<UserObservation> = {}): UserObservation {
  return {
    id: randomUUID(),
    investigationId: randomUUID(),
    text: 'Feels gritty.',
    resultId: null,
    verificationStepIndex: null,
    createdAt: NOW,
    ...fields,
  };
}

export function buildLedgerEntry(fields: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: randomUUID(),
    userId: USER_ID,
    delta: 3,
    reason: 'purchase',
    storeTransactionId: null,
    createdAt: NOW,
    ...fields,
  };
}
