import { describe, expect, test } from 'vitest';
import { buildCandidate, buildSteps, runPipeline, SHARP_IMAGE } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

const CLEAR = { isBlurred: false, hasScaleReference: true };
const BLURRED = { isBlurred: true, hasScaleReference: true };
const UNSCALED = { isBlurred: false, hasScaleReference: false };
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
    expect(await analyzePhotos([CLEAR, CLEAR], { isRareClaim: true })).toMatchObject({
      primary: { confidence: 'low' },
      confidenceCapReasons: [{ code: 'rare_claim' }],
    });
  });

  test('the fixed referral replaces the model’s own', async () => {
    const verificationSteps = buildSteps('hand_lens', 'consult_specialist');

    const result = await analyzePhotos([CLEAR], { isRareClaim: true, verificationSteps });

    expect(result.verificationSteps).toEqual(['Do hand_lens.', REFERRAL]);
  });

  test.each([
    ['Iron meteorite', 'low'],
    ['Ordinary chondrite', 'low'],
    ['Native gold', 'low'],
    ['Gold in vein quartz', 'low'],
    ['Rough diamonds', 'low'],
    ['Dinosaur bone', 'low'],
    ['Flint artifact', 'low'],
    ['Pyrite (fool’s gold)', 'high'],
    ['Gold-coloured mica', 'high'],
    ['Golden sandstone', 'high'],
    ['Diamond-drill core of granite', 'high'],
    ['Drilling artefact', 'high'],
    ['Chondrites burrows', 'high'],
  ])('without the flag, "%s" has %s confidence', async (label, expectedConfidence) => {
    const result = await analyzePhotos([CLEAR, CLEAR], { primary: buildCandidate({ label }) });

    expect(result.primary.confidence).toBe(expectedConfidence);
  });

  test('a rare alternative is low and leaves the primary unchanged', async () => {
    const alternatives = [buildCandidate({ label: 'Meteorite', confidence: 'medium' })];

    expect(await analyzePhotos([CLEAR, CLEAR], { alternatives })).toMatchObject({
      primary: { confidence: 'high' },
      alternatives: [{ confidence: 'low' }],
    });
  });
});
