import { describe, expect, test } from 'vitest';
import {
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
  waitForRun,
} from '../support/investigations.js';
import { buildCandidate, buildObservations } from '../support/pipeline.js';
import { installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const ORDNANCE = { hazards: ['possible_ordnance'] };
const SPECIALIST_INSTRUCTION =
  'Do not test this yourself. Follow the warning, and show a specialist your photos.';

const server = await startTestServer();

test('each hazard has one notice, the most urgent first', async () => {
  const hazards = ['fibrous_material', 'possible_ordnance', 'fibrous_material'];
  installStubModel(server, { evidence_observations: [{ hazards }] });

  const { hazardNotices } = await runInvestigation(await signInUser(server));

  expect(hazardNotices).toMatchObject([
    {
      hazard: 'possible_ordnance',
      message: 'Do not touch it or put it in a pocket. Move away and call the emergency services.',
    },
    { hazard: 'fibrous_material' },
  ]);
});

test.each([
  [
    'evidence that is not geological',
    { evidence_observations: [{ ...ORDNANCE, isGeological: false }] },
  ],
  [
    'interpretive observations',
    {
      evidence_observations: [
        { ...ORDNANCE, observations: buildObservations('Amber.') },
        'not JSON',
      ],
    },
  ],
  [
    'missing image assessments',
    { evidence_observations: [{ ...ORDNANCE, imageAssessments: [] }, 'not JSON'] },
  ],
  [
    'an invalid interpretation',
    { evidence_observations: [ORDNANCE], evidence_interpretation: ['not JSON', 'not JSON'] },
  ],
  [
    'observations that fail their schema',
    { evidence_observations: [{ ...ORDNANCE, observations: null }, 'not JSON'] },
  ],
  [
    'the interpretation whose label names the hazard',
    {
      evidence_interpretation: [
        { primary: buildCandidate({ label: 'Grenade' }), limitations: [] },
        'not JSON',
      ],
    },
  ],
])('a run that fails on %s still has its notice', async (_description, outputs) => {
  installStubModel(server, outputs);

  expect(await runInvestigation(await signInUser(server))).toMatchObject({
    status: 'failed',
    hazardNotices: [{ hazard: 'possible_ordnance' }],
  });
});

test('a Retry that reports no hazard does not withdraw one', async () => {
  installStubModel(server, { evidence_observations: [{ ...ORDNANCE, isGeological: false }] });
  const user = await signInUser(server);
  const draft = await prepareDraft(user);
  await submitDraft(user, draft).expect(200);
  await waitForRun(user, draft.id);

  await submitDraft(user, draft).expect(200);

  expect(await waitForRun(user, draft.id)).toMatchObject({
    hazardNotices: [{ hazard: 'possible_ordnance' }],
    result: { verificationSteps: [SPECIALIST_INSTRUCTION] },
  });
});

test('a follow-up request permits only the tests that the hazard leaves', async () => {
  const model = installStubModel(server, { evidence_observations: [ORDNANCE] });
  const user = await signInUser(server, { creditCount: 1 });

  await runFollowUp(user, (await runInvestigation(user, { mode: 'deep' })).id);

  expect(model.listPrompts('follow_up_answer')[0]).toContain(
    'its safety note:\n- consult_specialist\n\n',
  );
});

describe('a follow-up answer', () => {
  const SCRATCH_ANSWER = { answer: 'Scratch it with a nail.', fieldTests: ['scratch_hardness'] };
  const LENS_ANSWER = { answer: 'Use a hand lens.', fieldTests: ['hand_lens'] };
  const FIBRES = { hazards: ['fibrous_material'] };

  async function askQuestion(outputs: object) {
    const model = installStubModel(server, outputs);
    const user = await signInUser(server, { creditCount: 1 });
    const { id } = await runInvestigation(user, { mode: 'deep' });
    return { ...(await runFollowUp(user, id)), prompts: model.listPrompts('follow_up_answer') };
  }

  test('that suggests a test which the record’s hazard excludes is replaced by its retry', async () => {
    const { followUps } = await askQuestion({
      evidence_observations: [FIBRES],
      follow_up_answer: [SCRATCH_ANSWER, LENS_ANSWER],
    });

    expect(followUps).toMatchObject([{ answer: 'Use a hand lens.' }]);
  });

  test('that suggests a test which its own hazard excludes is retried with that test named', async () => {
    const { prompts } = await askQuestion({ follow_up_answer: [{ ...SCRATCH_ANSWER, ...FIBRES }] });

    expect(prompts[1]).toContain('A hazard excludes scratch_hardness.');
  });

  test('may suggest any test when there is no hazard', async () => {
    const { followUps } = await askQuestion({ follow_up_answer: [SCRATCH_ANSWER] });

    expect(followUps).toMatchObject([{ answer: 'Scratch it with a nail.' }]);
  });

  test('that adds possible_ordnance replaces the limitations of the stored result', async () => {
    const { result } = await askQuestion({
      evidence_interpretation: [{ limitations: ['Take a closer photo of the underside.'] }],
      follow_up_answer: [{ ...ORDNANCE, fieldTests: [] }],
    });

    expect(result.limitations).toEqual([
      'A photo cannot show whether it is live. Do not go back for a closer look.',
      'Photo 1 is the only view, so confidence is at most Medium.',
    ]);
  });

  test('adds its hazard to the record', async () => {
    const { hazardNotices } = await askQuestion({ follow_up_answer: [FIBRES] });

    expect(hazardNotices).toMatchObject([{ hazard: 'fibrous_material' }]);
  });
});
