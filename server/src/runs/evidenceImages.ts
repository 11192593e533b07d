import type { Dependencies } from '../dependencies.js';
import { listImages } from '../images/queries.js';
import type { Evidence } from '../analysis/evidence.js';
import type { Investigation } from '../investigations/schemas.js';

async function loadEvidenceImages(
  { pool, imageStore }: Dependencies,
  investigationId: string,
): Promise<Evidence['images']> {
  const images = await listImages(pool, investigationId);
  return Promise.all(
    images.map(async ({ id, storageKey, isBlurred }) => ({
      id,
      jpeg: await imageStore.readImage(storageKey, 'full'),
      isBlurred,
    })),
  );
}

export async function loadEvidence(
  dependencies: Dependencies,
  investigation: Investigation,
): Promise<Evidence> {
  const { evidenceType, mode, note, findings, result } = investigation;
  return {
    evidenceType,
    mode,
    images: await loadEvidenceImages(dependencies, investigation.id),
    knownHazards: investigation.hazardNotices.map(({ hazard }) => hazard),
    fieldContext: {
      note,
      findings,
      observationNotes: investigation.userObservations.map(({ text, verificationStepIndex }) => ({
        text,
        testName: result?.verificationTests[verificationStepIndex ?? -1]?.name ?? null,
      })),
      earlierAnswers: investigation.followUps.flatMap(({ question, answer }) =>
        answer ? [{ question, answer }] : [],
      ),
      mapUnits: investigation.mapContexts.map((unit) => ({ ...unit, distanceKm: null })),
    },
  };
}
