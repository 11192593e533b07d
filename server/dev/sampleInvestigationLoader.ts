import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { AnalysisError } from '../src/analysis/analysisError.js';
import { submitFollowUp } from '../src/runs/followUpAdmission.js';
import { executeFollowUp } from '../src/runs/followUpExecution.js';
import { submitInvestigation } from '../src/runs/runAdmission.js';
import { executeRun } from '../src/runs/runExecution.js';
import type { VisionModel } from '../src/model/visionModel.js';
import type { Dependencies } from '../src/dependencies.js';
import { listGeoUnits } from '../src/geology/geoUnitQueries.js';
import { storeUploadedImage } from '../src/investigations/imageUpload.js';
import { storeDraft } from '../src/investigations/drafts.js';
import { addObservation } from '../src/investigations/observations.js';
import { changeInvestigation } from '../src/investigations/records.js';
import { addTag } from '../src/investigations/tags.js';
import { createFakeVisionModel } from './fakeVisionModel.js';
import type { SampleInvestigation } from './sampleInvestigations.js';

const ILLUSTRATION_DIRECTORY = new URL('../content/illustrations/', import.meta.url);

const instantModel = createFakeVisionModel(0);
const unavailableModel: VisionModel = {
  ...instantModel,
  generateOutput: () => Promise.reject(new AnalysisError('model_unavailable', 'Simulated outage.')),
};

interface InvestigationKey {
  userId: string;
  investigationId: string;
}

async function createDraft(
  { pool, getCurrentTime }: Dependencies,
  { userId, investigationId }: InvestigationKey,
  { draft, position }: SampleInvestigation,
): Promise<void> {
  const geoUnits = position ? await listGeoUnits(pool, { ...position, radiusKm: 1 }) : [];
  await storeDraft(pool, userId, {
    ...draft,
    ...position,
    id: investigationId,
    capturedAt: getCurrentTime().toISOString(),
    geoUnitIds: geoUnits.slice(0, 1).map(({ id }) => id),
  });
}

async function uploadIllustration(
  dependencies: Dependencies,
  key: InvestigationKey,
  imageName: string,
): Promise<string> {
  const file = await readFile(new URL(`${imageName}.jpg`, ILLUSTRATION_DIRECTORY));
  return (await storeUploadedImage(dependencies, { ...key, imageId: randomUUID(), file })).id;
}

/**
 * Takes `sample` through the real pipeline, with the fake model even if a real one is configured.
 * Jobs are executed here rather than by the worker, which later finds them already done.
 */
export async function loadSampleInvestigation(
  serverDependencies: Dependencies,
  userId: string,
  sample: SampleInvestigation,
): Promise<void> {
  const visionModel = sample.isFailed ? unavailableModel : instantModel;
  const dependencies = { ...serverDependencies, visionModel };
  const investigationId = randomUUID();
  const key = { userId, investigationId };

  await createDraft(dependencies, key, sample);
  const imageIds = await Promise.all(
    sample.imageNames.map((imageName) => uploadIllustration(dependencies, key, imageName)),
  );
  const run = { ...key, runId: randomUUID() };
  await submitInvestigation(dependencies, { ...run, imageIds });
  await executeRun(dependencies, run);

  await changeInvestigation(
    dependencies.pool,
    userId,
    investigationId,
    async (transaction, stored) => {
      for (const tag of sample.tags ?? []) await addTag(transaction, stored, tag);
      for (const observation of sample.observations ?? []) {
        await addObservation(transaction, stored, { ...observation, id: randomUUID() });
      }
    },
  );
  if (sample.followUpQuestion) {
    const request = { id: randomUUID(), question: sample.followUpQuestion };
    await submitFollowUp(dependencies, userId, investigationId, { ...request, kind: 'question' });
    await executeFollowUp(dependencies, { ...key, followUpId: request.id });
  }
}
