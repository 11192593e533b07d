import { expect, test } from 'vitest';
import { investigationSchema } from '../../src/investigations/schemas.js';
import { createNoiseImage } from '../support/images.js';
import {
  getInvestigation,
  prepareDraft,
  runInvestigation,
  submitDraft,
  uploadImage,
  waitForRun,
} from '../support/investigations.js';
import { insertMapContext } from '../support/serverState.js';
import { installPausedModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';

const server = await startTestServer();

test.each(['rock', 'outcrop', 'core', 'structure', 'map', 'field_note'])(
  'a Quick Scan of a %s completes',
  async (evidenceType) => {
    const investigation = await runInvestigation(await signInUser(server), { evidenceType });

    expect(investigation.status).toBe('complete');
  },
);

test('a complete investigation matches the published schema', async () => {
  const investigation = await runInvestigation(await signInUser(server));

  expect(investigationSchema.parse(investigation)).toEqual(investigation);
});

test('a Quick Scan uses one of the five weekly scans', async () => {
  const user = await signInUser(server);

  await runInvestigation(user);

  expect((await getProfile(user)).quickScansRemaining).toBe(4);
});

test('a Deep Analysis uses one credit and no scan', async () => {
  const user = await signInUser(server, { creditCount: 2 });

  await runInvestigation(user, { mode: 'deep', imageCount: 3 });

  expect(await getProfile(user)).toMatchObject({ creditBalance: 1, quickScansRemaining: 5 });
});

test('a Deep Analysis of several photos has a comparison', async () => {
  const user = await signInUser(server, { creditCount: 1 });

  const { result } = await runInvestigation(user, { mode: 'deep', imageCount: 6 });

  expect(result.comparison).toMatch(/^The photos share one grain size/);
});

test('observations and marks are pending until the interpretation completes', async () => {
  const model = installPausedModel(server);
  const user = await signInUser(server);
  const draft = await prepareDraft(user);

  await submitDraft(user, draft).expect(200);
  await model.waitForRequest();
  const pending = await getInvestigation(user, draft.id);
  await model.resumeModel();

  expect(pending.status).toBe('processing');
  expect(await getInvestigation(user, draft.id)).toMatchObject({
    pendingObservations: null,
    pendingObservationMarks: null,
    result: {
      observations: pending.pendingObservations,
      observationMarks: pending.pendingObservationMarks,
    },
  });
});

test('the record gets the hazards of both calls', async () => {
  installStubModel(server, {
    evidence_observations: [{ hazards: ['unstable_face'] }],
    evidence_interpretation: [{ hazards: ['fibrous_material'] }],
  });

  const { hazardNotices } = await runInvestigation(await signInUser(server));

  expect(hazardNotices).toMatchObject([
    { hazard: 'unstable_face' },
    { hazard: 'fibrous_material' },
  ]);
});

test('blur measured at upload caps confidence when the model misses it', async () => {
  const user = await signInUser(server);
  const { id } = await prepareDraft(user, { imageCount: 0 });
  const file = await createNoiseImage().blur(2).jpeg().toBuffer();
  const { body: image } = await uploadImage(user, id, { file });

  await submitDraft(user, { id, imageIds: [image.id] }).expect(200);

  const { result } = await waitForRun(user, id);
  expect(result.confidenceCapReasons).toContainEqual({ code: 'blurred_image', photoNumbers: [1] });
});

test('a map unit that the interpretation did not receive is marked as added later', async () => {
  const model = installPausedModel(server);
  const user = await signInUser(server);
  const draft = await prepareDraft(user);
  await insertMapContext(server, draft.id, 'Rundle Group');
  await submitDraft(user, draft).expect(200);
  await model.waitForRequest();

  await insertMapContext(server, draft.id, 'Banff Formation');
  await model.resumeModel();

  expect((await getInvestigation(user, draft.id)).mapContexts).toMatchObject([
    { name: 'Rundle Group', isAddedAfterAnalysis: false },
    { name: 'Banff Formation', isAddedAfterAnalysis: true },
  ]);
});
