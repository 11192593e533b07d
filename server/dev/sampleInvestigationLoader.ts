import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import dayjs from 'dayjs';
import { submitFollowUp } from '../src/runs/followUpAdmission.js';
import { executeFollowUp } from '../src/runs/followUpExecution.js';
import { submitInvestigation } from '../src/runs/runAdmission.js';
import { executeRun } from '../src/runs/runExecution.js';
import type { NewFollowUp } from '../src/runs/followUpQueries.js';
import { REASSESSMENT_QUESTION } from '../src/runs/routes.js';
import type { Database } from '../src/database/pool.js';
import type { Dependencies } from '../src/dependencies.js';
import { listGeoUnits } from '../src/geology/geoUnitQueries.js';
import { storeUploadedImage } from '../src/investigations/imageUpload.js';
import { saveInvestigation, storeDraft } from '../src/investigations/drafts.js';
import { updateInvestigation } from '../src/investigations/edits.js';
import { setFinding } from '../src/investigations/findings.js';
import { addObservation } from '../src/investigations/observations.js';
import { changeInvestigation } from '../src/investigations/records.js';
import type { Investigation } from '../src/investigations/schemas.js';
import { addTag } from '../src/investigations/tags.js';
import type { SampleInvestigation } from './sampleInvestigations.js';
import { createSampleModel } from './sampleModel.js';

const ILLUSTRATION_DIRECTORY = new URL('../content/illustrations/', import.meta.url);
const POSITION_ACCURACY_METERS = 5;

interface InvestigationKey {
  userId: string;
  investigationId: string;
}

async function createDraft(
  { pool, getCurrentTime }: Dependencies,
  { userId, investigationId }: InvestigationKey,
  { draft, position }: SampleInvestigation,
): Promise<void> {
  const geoUnits = await listGeoUnits(pool, { ...position, radiusKm: 1 });
  await storeDraft(pool, userId, {
    ...draft,
    ...position,
    id: investigationId,
    capturedAt: getCurrentTime().toISOString(),
    utcOffsetMinutes: dayjs(getCurrentTime()).utcOffset(),
    accuracyMeters: POSITION_ACCURACY_METERS,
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

async function applyUserEdits(
  transaction: Database,
  stored: Investigation,
  { tags, observationNote, determination, findings = [] }: SampleInvestigation,
): Promise<void> {
  for (const tag of tags) await addTag(transaction, stored, tag);
  if (observationNote) {
    await addObservation(transaction, stored, { id: randomUUID(), text: observationNote });
  }
  if (determination) await updateInvestigation(transaction, stored, { determination });
  if (!stored.result) return;
  for (const { stepIndex, ...finding } of findings) {
    await setFinding(transaction, stored, { resultId: stored.result.id, stepIndex }, finding);
  }
}

async function runFollowUp(
  dependencies: Dependencies,
  key: InvestigationKey,
  { kind, question }: Omit<NewFollowUp, 'id'>,
): Promise<void> {
  const id = randomUUID();
  await submitFollowUp(dependencies, key.userId, key.investigationId, { id, kind, question });
  await executeFollowUp(dependencies, { ...key, followUpId: id });
}

/**
 * Takes `sample` through the real pipeline, with its own text even if a real model is configured.
 * Jobs are executed here rather than by the worker, which later finds them already done.
 */
export async function loadSampleInvestigation(
  serverDependencies: Dependencies,
  userId: string,
  sample: SampleInvestigation,
): Promise<void> {
  const { pool } = serverDependencies;
  const visionModel = { ...serverDependencies.visionModel, ...createSampleModel(sample) };
  // The error of the run that fails on purpose would look like a fault in the setup.
  const logger = serverDependencies.logger.child({}, sample.analysis ? {} : { level: 'silent' });
  const dependencies = { ...serverDependencies, visionModel, logger };
  const investigationId = randomUUID();
  const key = { userId, investigationId };

  await createDraft(dependencies, key, sample);
  const imageIds = await Promise.all(
    sample.imageNames.map((imageName) => uploadIllustration(dependencies, key, imageName)),
  );
  if (sample.isSavedOnly) {
    await changeInvestigation(pool, userId, investigationId, (transaction) =>
      saveInvestigation(transaction, investigationId, imageIds),
    );
  } else {
    const run = { ...key, runId: randomUUID() };
    await submitInvestigation(dependencies, { ...run, imageIds });
    await executeRun(dependencies, run);
  }

  await changeInvestigation(pool, userId, investigationId, (transaction, stored) =>
    applyUserEdits(transaction, stored, sample),
  );
  if (sample.followUp)
    await runFollowUp(dependencies, key, { kind: 'question', ...sample.followUp });
  if (sample.isReassessed) {
    await runFollowUp(dependencies, key, { kind: 'reassessment', question: REASSESSMENT_QUESTION });
  }
}
