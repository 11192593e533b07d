import { describe, expect, test } from 'vitest';
import { buildCandidate, buildSteps, runPipeline, SHARP_IMAGE } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';
import wordingCases from './wordingCases.json';

const CLEAR = { isBlurred: false, hasScaleReference: true };
const BLURRED = { isBlurred: true, hasScaleReference: true };
const UNSCALED = { isBlurred: false, hasScaleReference: false };
const RARE_CANDIDATE = buildCandidate({ isRareClaim: true });
const REFERRAL =
  'Send your photos to a museum or geological survey before you clean, cut or sell the find.';

/** The model claims high confidence, unless `interpretation` says otherwise. */
function analyzePhotos(imageAssessments: object[], interpretation = {}) {
  const model = createStubModel({
    evidence_observations: [{ imageAssessments }],
    evidence_interpretation: [
      { primary: buildCandidate(), limitations: ['No hardness.'], ...interpretation },
    ],
  });
  return runPipeline(model, { images: imageAssessments.map(() => SHARP_IMAGE) });
}

describe('caps', () => {
  test('two sharp photos with a scale allow high confidence', async () => {
    expect(await analyzePhotos([CLEAR, CLEAR])).toMatchObject({
      primary: { confidence: 'high' },
      confidenceCapReasons: [],
      limitations: ['No hardness.'],
    });
  });

  test.each([
    ['single_image', [CLEAR], [1], 'Photo 1 is the only view'],
    ['blurred_image', [CLEAR, BLURRED], [2], 'Photo 2 is blurred'],
    [
      'no_scale_reference',
      [UNSCALED, CLEAR, UNSCALED],
      [1, 3],
      'Photos 1 and 3 have no scale reference',
    ],
  ])('%s caps at medium and names the photos', async (code, assessments, photoNumbers, cause) => {
    expect(await analyzePhotos(assessments)).toMatchObject({
      primary: { confidence: 'medium' },
      confidenceCapReasons: [{ code, photoNumbers }],
      limitations: ['No hardness.', `${cause}, so confidence is at most Medium.`],
    });
  });

  test('every reason that applies is listed', async () => {
    const result = await analyzePhotos([{ isBlurred: true, hasScaleReference: false }]);

    expect(result.confidenceCapReasons.map(({ code }) => code)).toEqual([
      'single_image',
      'blurred_image',
      'no_scale_reference',
    ]);
  });

  test('photos of different subjects are capped as one photo is', async () => {
    const model = createStubModel({ evidence_observations: [{ isSameSubject: false }] });

    const result = await runPipeline(model, { images: [SHARP_IMAGE, SHARP_IMAGE] });

    expect(result).toMatchObject({
      isSameSubject: false,
      primary: { confidence: 'medium' },
      confidenceCapReasons: [{ code: 'single_image', photoNumbers: [1] }],
    });
    expect(result.limitations.at(-1)).toBe(
      'The photos show different subjects, so the candidates are for photo 1 only, and confidence is at most Medium.',
    );
  });

  test('a cap never raises confidence', async () => {
    const result = await analyzePhotos([CLEAR], { primary: buildCandidate({ confidence: 'low' }) });

    expect(result.primary.confidence).toBe('low');
  });

  test('no alternative exceeds the primary', async () => {
    const result = await analyzePhotos([CLEAR, CLEAR], {
      primary: buildCandidate({ confidence: 'medium' }),
      alternatives: [
        buildCandidate({ label: 'Syenite', confidence: 'high' }),
        buildCandidate({ label: 'Gneiss', confidence: 'low' }),
      ],
    });

    expect(result.alternatives.map(({ confidence }) => confidence)).toEqual(['medium', 'low']);
  });
});

describe('rare claims', () => {
  test('the model’s flag caps at low', async () => {
    expect(await analyzePhotos([CLEAR, CLEAR], { primary: RARE_CANDIDATE })).toMatchObject({
      primary: { confidence: 'low' },
      confidenceCapReasons: [{ code: 'rare_claim' }],
    });
  });

  test('the fixed referral replaces the model’s own', async () => {
    const verificationSteps = buildSteps('hand_lens', 'consult_specialist');

    const result = await analyzePhotos([CLEAR], { primary: RARE_CANDIDATE, verificationSteps });

    expect(result.verificationSteps).toEqual(['Do hand_lens.', REFERRAL]);
  });

  test.each([
    ...wordingCases.rareLabels.rare,
    'Ordinary chondrite',
    'Gold in vein quartz',
    'Quartz with native gold',
    'Gold-bearing quartz',
    'Rough diamonds',
    'Non-magnetic meteorite',
    'Flint artifact',
    'Meteorite, not slag',
    'Dinosaur bone fragment',
  ])('without the flag, %j is a rare claim', async (label) => {
    const result = await analyzePhotos([CLEAR, CLEAR], { primary: buildCandidate({ label }) });

    expect(result.primary).toMatchObject({ isRareClaim: true, confidence: 'low' });
  });

  test.each([
    ...wordingCases.rareLabels.ordinary,
    'Slag, not a meteorite',
    'Concretion resembling a dinosaur egg',
    'Pyrite (fool’s gold)',
    'Gold-coloured mica',
    'Fake meteorite',
    'Fake iron meteorite',
    'False gold',
    'Imitation diamond',
    'Slag instead of a meteorite',
    'Golden sandstone',
    'Diamond-drill core of granite',
    'Drilling artefact',
    'Chondrites burrows',
  ])('%j is an ordinary result', async (label) => {
    const result = await analyzePhotos([CLEAR, CLEAR], {
      primary: buildCandidate({ label }),
      verificationSteps: buildSteps('magnet'),
    });

    expect(result).toMatchObject({
      primary: { isRareClaim: false, confidence: 'high' },
      limitations: ['No hardness.'],
      verificationSteps: ['Do magnet.'],
    });
  });

  test.each([
    ['label', { label: 'Meteorite' }],
    ['flag', { label: 'Lunar breccia', isRareClaim: true }],
  ])(
    'an alternative that is rare by its %s is low, and the primary unchanged',
    async (_source, fields) => {
      const alternatives = [buildCandidate(fields)];

      expect(await analyzePhotos([CLEAR, CLEAR], { alternatives })).toMatchObject({
        primary: { confidence: 'high' },
        alternatives: [{ isRareClaim: true, confidence: 'low' }],
      });
    },
  );
});
