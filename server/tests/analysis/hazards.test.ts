import { describe, expect, test } from 'vitest';
import { FIELD_TESTS } from '../../src/analysis/rules/fieldTests.js';
import {
  prepareDraft,
  runFollowUp,
  runInvestigation,
  submitDraft,
  waitForRun,
} from '../support/investigations.js';
import { buildSteps, runPipeline } from '../support/pipeline.js';
import { createStubModel, installStubModel } from '../support/stubModel.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';

const ORDNANCE = { hazards: ['possible_ordnance'] };
const SPECIALIST_INSTRUCTION =
  'Do not test this yourself. Follow the warning, and show a specialist your photos.';

const server = await startTestServer();

describe('verification steps', () => {
  function analyzeWithHazards(hazards: string[], fieldTests: string[], interpretation = {}) {
    return runPipeline(
      createStubModel({
        evidence_observations: [{ hazards }],
        evidence_interpretation: [
          { verificationSteps: buildSteps(...fieldTests), ...interpretation },
        ],
      }),
    );
  }

  test('each step gets its name and safety note from the catalog', async () => {
    const result = await analyzeWithHazards([], ['wet_surface', 'hand_lens']);

    expect(result.verificationTests).toMatchObject([
      { name: 'Wet the surface', safetyNote: 'Use water. Never lick or taste a rock.' },
      { name: 'Hand lens', safetyNote: null },
    ]);
  });

  test('possible_ordnance leaves only the specialist', async () => {
    const result = await analyzeWithHazards(['possible_ordnance'], FIELD_TESTS);

    expect(result.verificationSteps).toEqual(['Do consult_specialist.']);
  });

  test.each(['fibrous_material', 'possible_toxic_mineral'])(
    '%s removes acid, scratch, streak and fresh surface',
    async (hazard) => {
      const fieldTests = [
        'dilute_acid',
        'scratch_hardness',
        'hand_lens',
        'streak_plate',
        'fresh_surface',
      ];

      expect(await analyzeWithHazards([hazard], fieldTests)).toMatchObject({
        verificationSteps: ['Do hand_lens.'],
        verificationTests: [{ name: 'Hand lens' }],
      });
    },
  );

  test('unstable_face removes the tests that are done at the face', async () => {
    const result = await analyzeWithHazards(['unstable_face'], FIELD_TESTS);

    expect(result.verificationSteps).toEqual([
      'Do specific_gravity.',
      'Do measure_core.',
      'Do retake_photo.',
      'Do check_source_document.',
      'Do laboratory_analysis.',
      'Do consult_specialist.',
    ]);
  });

  test('a specialist step is added when no step is left', async () => {
    const result = await analyzeWithHazards(['fibrous_material'], ['streak_plate']);

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });

  test('possible ordnance is not referred to a museum', async () => {
    const result = await analyzeWithHazards(['possible_ordnance'], ['magnet'], {
      isRareClaim: true,
    });

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });
});

describe('notices', () => {
  test('each hazard has one notice, the most urgent first', async () => {
    const hazards = ['fibrous_material', 'possible_ordnance', 'fibrous_material'];
    installStubModel(server, { evidence_observations: [{ hazards }] });

    const { hazardNotices } = await runInvestigation(await signInUser(server));

    expect(hazardNotices).toMatchObject([
      {
        hazard: 'possible_ordnance',
        message:
          'Do not touch it or put it in a pocket. Move away and call the emergency services.',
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
      { evidence_observations: [{ ...ORDNANCE, observations: ['Amber.'] }, 'not JSON'] },
    ],
    [
      'missing image assessments',
      { evidence_observations: [{ ...ORDNANCE, imageAssessments: [] }, 'not JSON'] },
    ],
    [
      'an invalid interpretation',
      { evidence_observations: [ORDNANCE], evidence_interpretation: ['not JSON', 'not JSON'] },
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
      'Suggest only these tests: Ask a specialist.',
    );
  });
});
