import type { Pool } from 'pg';
import type { Evidence, FieldContext, MapUnit } from '../analysis/evidence.js';
import type { Dependencies } from '../dependencies.js';
import { measureUnitDistances } from '../geology/geoUnitQueries.js';
import { listImages } from '../images/queries.js';
import { listHazards } from '../investigations/records.js';
import type { Investigation } from '../investigations/schemas.js';

/** A record can hold more photos than its run analyses, and in another order. */
async function loadAnalyzedImages(
  { pool, imageStore }: Dependencies,
  { id: investigationId, analyzedImageIds }: Investigation,
): Promise<Evidence['images']> {
  const storedImages = await listImages(pool, investigationId);
  const images = analyzedImageIds.flatMap((id) => storedImages.filter((image) => image.id === id));
  return Promise.all(
    images.map(async ({ id, storageKey, isBlurred }) => ({
      id,
      jpeg: await imageStore.readImage(storageKey, 'full'),
      isBlurred,
    })),
  );
}

async function loadMapUnits(
  pool: Pool,
  { lat, lon, mapContexts }: Investigation,
): Promise<MapUnit[]> {
  const geoUnitIds = mapContexts.map(({ geoUnitId }) => geoUnitId);
  const isMeasurable = lat !== null && lon !== null && geoUnitIds.length > 0;
  const distancesKm = isMeasurable
    ? await measureUnitDistances(pool, { lat, lon }, geoUnitIds)
    : undefined;
  return mapContexts.map(({ geoUnitId, name, lithology, ageName, description }) => ({
    name,
    lithology,
    ageName,
    description,
    distanceKm: distancesKm?.get(geoUnitId) ?? null,
  }));
}

function listObservationNotes(investigation: Investigation): FieldContext['observationNotes'] {
  const results = [investigation.result, ...investigation.previousResults];
  return investigation.userObservations.map(({ text, resultId, verificationStepIndex }) => {
    const tests = results.find((result) => result?.id === resultId)?.verificationTests;
    const test = verificationStepIndex === null ? undefined : tests?.[verificationStepIndex];
    return { text, testName: test?.name ?? null };
  });
}

export async function loadEvidence(
  dependencies: Dependencies,
  investigation: Investigation,
): Promise<Evidence> {
  return {
    evidenceType: investigation.evidenceType,
    mode: investigation.mode,
    images: await loadAnalyzedImages(dependencies, investigation),
    knownHazards: listHazards(investigation),
    fieldContext: {
      note: investigation.note,
      observationNotes: listObservationNotes(investigation),
      findings: investigation.findings,
      earlierAnswers: investigation.followUps.flatMap(({ kind, question, answer }) =>
        kind === 'question' && answer !== null ? [{ question, answer }] : [],
      ),
      mapUnits: await loadMapUnits(dependencies.pool, investigation),
    },
  };
}
