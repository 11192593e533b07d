import { describe, expect, test, vi } from 'vitest';
import { analyzeEvidence } from '../../src/analysis/pipeline.js';
import { findLabelHazards, listOutputHazards } from '../../src/analysis/rules/hazardDetection.js';
import { listHazardNotices } from '../../src/analysis/rules/hazards.js';
import {
  buildCandidate,
  buildEvidence,
  buildSteps,
  runPipeline,
  UNABORTED_SIGNAL,
} from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';
import wordingCases from './wordingCases.json';

const SPECIALIST_INSTRUCTION =
  'Do not test this yourself. Follow the warning, and show a specialist your photos.';
const BENCH_TESTS = [
  'dilute_acid',
  'scratch_hardness',
  'hand_lens',
  'streak_plate',
  'fresh_surface',
];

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

describe('findLabelHazards', () => {
  const { none: harmlessLabels, ...labelsByHazard } = wordingCases.hazardLabels;
  const hazardousCases = Object.entries(labelsByHazard).flatMap(([hazard, labels]) =>
    labels.map((label) => [label, hazard]),
  );

  test.each(hazardousCases)('%j names %s', (label, expectedHazard) => {
    expect(findLabelHazards([label])).toEqual([expectedHazard]);
  });

  test.each(harmlessLabels)('%j names no hazard', (label) => {
    expect(findLabelHazards([label])).toEqual([]);
  });
});

test.each([
  ['Photo 2 could be galena.', ['possible_toxic_mineral']],
  ['Photo 2 could be slag. Photo 3 may be a mortar bomb or a pipe.', ['possible_ordnance']],
  ['Photo 2 could be magnetite, not galena.', []],
  ['In photo 2 the grains fuse, and cracks lead to the edge.', []],
])('the comparison %j names the hazards %j', (comparison, expectedHazards) => {
  expect(listOutputHazards({ comparison })).toEqual(expectedHazards);
});

describe('verification steps', () => {
  test.each(['fibrous_material', 'possible_toxic_mineral'])(
    '%s removes acid, scratch, streak and fresh surface',
    async (hazard) => {
      expect(await analyzeWithHazards([hazard], BENCH_TESTS)).toMatchObject({
        verificationSteps: ['Do hand_lens.'],
        verificationTests: [{ name: 'Hand lens' }],
      });
    },
  );

  test.each([
    ['the hazards of the interpretation', { hazards: ['possible_toxic_mineral'] }],
    ['the label of the primary', { primary: buildCandidate({ label: 'Galena' }) }],
    ['the label of an alternative', { alternatives: [buildCandidate({ label: 'Chrysotile' })] }],
  ])('a hazard that is only in %s removes the unsafe tests', async (_source, interpretation) => {
    const result = await analyzeWithHazards([], BENCH_TESTS, interpretation);

    expect(result.verificationSteps).toEqual(['Do hand_lens.']);
  });

  test('unstable_face removes the tests that need the face', async () => {
    const fieldTests = ['measure_orientation', 'check_way_up', 'trace_contact', 'retake_photo'];

    const result = await analyzeWithHazards(['unstable_face'], fieldTests);

    expect(result.verificationSteps).toEqual(['Do retake_photo.']);
  });

  test('unstable_face keeps the tests that work on a loose piece', async () => {
    const result = await analyzeWithHazards(['unstable_face'], BENCH_TESTS);

    expect(result.verificationTests.map(({ fieldTest }) => fieldTest)).toEqual(BENCH_TESTS);
  });

  test('the notice of unstable_face says where to test', () => {
    expect(listHazardNotices(['unstable_face'])[0].message).toContain(
      'Test a loose piece well away from it.',
    );
  });

  test('a specialist step is added when no step is left', async () => {
    const result = await analyzeWithHazards(['fibrous_material'], ['streak_plate']);

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });
});

describe('possible_ordnance', () => {
  test('an unflagged artillery shell leaves only the fixed specialist step', async () => {
    const result = await analyzeWithHazards([], ['retake_photo', 'magnet', 'consult_specialist'], {
      primary: buildCandidate({ label: 'Artillery shell' }),
    });

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });

  test('no limitation invites another photo', async () => {
    const result = await analyzeWithHazards(['possible_ordnance'], ['magnet'], {
      limitations: ['A photo of its other end would help.'],
    });

    expect(result.limitations).toEqual([
      'A photo cannot show whether it is live. Do not go back for a closer look.',
      'Photo 1 is the only view, so confidence is at most Medium.',
    ]);
  });

  test('a rare claim is not referred to a museum', async () => {
    const result = await analyzeWithHazards(['possible_ordnance'], ['magnet'], {
      primary: buildCandidate({ isRareClaim: true }),
    });

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });

  test('a known hazard applies although neither call reports it', async () => {
    const result = await runPipeline(createStubModel(), { knownHazards: ['possible_ordnance'] });

    expect(result.verificationSteps).toEqual([SPECIALIST_INSTRUCTION]);
  });
});

test('onHazards receives the union after each call that adds to it', async () => {
  const model = createStubModel({
    evidence_observations: [{ hazards: ['fibrous_material'] }],
    evidence_interpretation: [{ primary: buildCandidate({ label: 'Galena' }) }],
  });
  const listener = { onHazards: vi.fn(), onObservations: vi.fn() };

  await analyzeEvidence(
    model,
    buildEvidence({ knownHazards: ['unstable_face'] }),
    UNABORTED_SIGNAL,
    listener,
  );

  expect(listener.onHazards.mock.calls).toEqual([
    [['unstable_face', 'fibrous_material']],
    [['unstable_face', 'fibrous_material', 'possible_toxic_mineral']],
  ]);
});
