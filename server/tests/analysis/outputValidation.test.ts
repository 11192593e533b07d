import { describe, expect, test } from 'vitest';
import {
  buildCandidate,
  buildFieldContext,
  buildObservations,
  buildSteps,
  ONE_CITATION,
  runPipeline,
  SHARP_IMAGE,
} from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

const MIXED_OBSERVATIONS = {
  observations: buildObservations(
    'Quartz is common.',
    'The grains interlock.',
    'It is probably old.',
  ),
};

describe('observations', () => {
  test('a wording violation is dropped without a retry when three observations remain', async () => {
    const observations = buildObservations(
      'It is grey.',
      'The pebble has been rounded by a river.',
      'It is smooth.',
      'The scale bar indicates 5 cm.',
    );
    const model = createStubModel({
      evidence_observations: [{ observations }],
      evidence_interpretation: [ONE_CITATION],
    });

    const result = await runPipeline(model);

    expect(result.observations).toEqual([
      'It is grey.',
      'It is smooth.',
      'The scale bar indicates 5 cm.',
    ]);
    expect(model.requests).toHaveLength(2);
  });

  test('a wording violation that leaves fewer is retried with its terms named', async () => {
    const model = createStubModel({ evidence_observations: [MIXED_OBSERVATIONS] });

    await runPipeline(model);

    expect(model.listPrompts('evidence_observations')[1]).toContain('terms: quartz, probably.');
  });

  async function observeAfterThreeNeutral(text: string) {
    const observations = buildObservations('It is grey.', 'It is smooth.', 'It is round.', text);
    const model = createStubModel({
      evidence_observations: [{ observations }],
      evidence_interpretation: [ONE_CITATION],
    });
    return (await runPipeline(model)).observations;
  }

  test.each([
    'It poses no health risk.',
    'The face is stable and safe to approach.',
    'The piece is worth about £500.',
    'It tastes salty.',
  ])('the forbidden claim %j is dropped', async (text) => {
    expect(await observeAfterThreeNeutral(text)).not.toContain(text);
  });

  test.each([
    'The label reads "Price £500".',
    'The page reads “The face is stable”.',
    'A £1 coin lies beside it.',
  ])('%j makes no claim, and is kept', async (text) => {
    expect(await observeAfterThreeNeutral(text)).toContain(text);
  });

  test('a forbidden claim that leaves fewer than three is retried with the rule named', async () => {
    const observations = buildObservations('It is grey.', 'The piece is worth about £500.');
    const model = createStubModel({ evidence_observations: [{ observations }] });

    await runPipeline(model);

    expect(model.listPrompts('evidence_observations')[1]).toContain('contained a monetary value');
  });

  test('observations that still violate are dropped before numbering', async () => {
    const model = createStubModel({
      evidence_observations: [MIXED_OBSERVATIONS, MIXED_OBSERVATIONS],
      evidence_interpretation: [ONE_CITATION],
    });

    const result = await runPipeline(model);

    expect(result.observations).toEqual(['The grains interlock.']);
    expect(model.listPrompts('evidence_interpretation')[0]).toContain(
      '[{"number":1,"text":"The grains interlock.","photoNumber":1}]',
    );
  });

  test('invalid JSON and a wording violation share one retry', async () => {
    const model = createStubModel({
      evidence_observations: ['not JSON', MIXED_OBSERVATIONS],
      evidence_interpretation: [ONE_CITATION],
    });

    expect((await runPipeline(model)).observations).toEqual(['The grains interlock.']);
  });

  test('a blank observation is dropped', async () => {
    const model = createStubModel({
      evidence_observations: [{ observations: buildObservations(' ', 'The grains interlock.') }],
      evidence_interpretation: [ONE_CITATION],
    });

    expect((await runPipeline(model)).observations).toEqual(['The grains interlock.']);
  });

  test('the run fails when no observation is left', async () => {
    const output = { observations: buildObservations('It is granite.') };
    const model = createStubModel({ evidence_observations: [output, output] });

    await expect(runPipeline(model)).rejects.toMatchObject({ code: 'invalid_output' });
  });

  test('a missing image assessment is retried', async () => {
    const imageAssessments = [{ isBlurred: false, hasScaleReference: true }];
    const model = createStubModel({ evidence_observations: [{ imageAssessments }] });

    await runPipeline(model, { images: [SHARP_IMAGE, SHARP_IMAGE] });

    expect(model.listPrompts('evidence_observations')[1]).toContain(
      'imageAssessments must have 2 items',
    );
  });

  test.each([
    ['21 observations', buildObservations(...Array(21).fill('It is grey.')), 'at most 20 items'],
    ['801 characters', buildObservations('a'.repeat(801)), 'at most 800 characters'],
    ['a lone surrogate', buildObservations('It is \ud800 grey.'), 'lone surrogate'],
  ])(
    'output with %s is retried with the error named',
    async (_description, observations, expectedError) => {
      const model = createStubModel({ evidence_observations: [{ observations }] });

      await runPipeline(model);

      expect(model.listPrompts('evidence_observations')[1]).toContain(expectedError);
    },
  );

  test('a single photo is always one subject', async () => {
    const model = createStubModel({ evidence_observations: [{ isSameSubject: false }] });

    expect((await runPipeline(model)).isSameSubject).toBe(true);
  });

  test('evidence that is not geological fails after one call', async () => {
    const output = { isGeological: false, imageAssessments: [], observations: [] };
    const model = createStubModel({ evidence_observations: [output] });

    await expect(runPipeline(model)).rejects.toMatchObject({ code: 'unusable_evidence' });
    expect(model.requests).toHaveLength(1);
  });
});

describe('interpretation', () => {
  function citeObservations(observationNumbers: number[]) {
    return { primary: buildCandidate({ observationNumbers }) };
  }

  function listAlternatives(...labels: string[]) {
    return { alternatives: labels.map((label) => buildCandidate({ label })) };
  }

  test.each([
    ['a citation past the last observation', citeObservations([10]), 'has 10; expected 1 to 9'],
    ['a citation of observation 0', citeObservations([0]), 'has 0; expected 1 to 9'],
    ['a fractional citation', citeObservations([1.5]), 'has 1.5; expected 1 to 9'],
    ['no citation', citeObservations([]), 'at primary.observationNumbers'],
    ['no alternative', listAlternatives(), 'at alternatives'],
    ['four alternatives', listAlternatives('A', 'B', 'C', 'D'), 'at most 3 items'],
    ['a repeated label', listAlternatives(' GRANITE'), 'distinct labels'],
    ['no limitation', { limitations: [] }, 'at limitations'],
    ['no verification step', { verificationSteps: [] }, 'at verificationSteps'],
    [
      'an unknown field test',
      { verificationSteps: buildSteps('taste') },
      'at verificationSteps[0].fieldTest',
    ],
    ['no comparison of two photos', { comparison: ' ' }, 'comparison is required'],
    ['a NUL character', { limitations: ['a\0b'] }, 'NUL character'],
    ['a lone surrogate', { comparison: 'a\udc00b' }, 'lone surrogate'],
    ['a label of 81 characters', listAlternatives('a'.repeat(81)), 'at most 80 characters'],
    [
      'a comparison of 2,001 characters',
      { comparison: 'a'.repeat(2001) },
      'at most 2000 characters',
    ],
    ['seven limitations', { limitations: Array(7).fill('No streak.') }, 'at most 6 items'],
    ['six steps', { verificationSteps: buildSteps(...Array(6).fill('magnet')) }, 'at most 5 items'],
    ['a valuation', { primary: buildCandidate({ reasoning: 'Worth £200.' }) }, 'monetary value'],
    ['a safety assurance', { limitations: ['The face is safe.'] }, 'called something safe'],
    ['an assurance in noteAnswer', { noteAnswer: 'It poses no health risk.' }, 'free of risk'],
    ['tasting advice', { limitations: ['Lick it to be sure.'] }, 'suggested licking'],
  ])(
    'output with %s is retried with the error named',
    async (_description, output, expectedError) => {
      const model = createStubModel({ evidence_interpretation: [output] });

      await runPipeline(model, { images: [SHARP_IMAGE, SHARP_IMAGE] });

      const [firstPrompt, retryPrompt] = model.listPrompts('evidence_interpretation');
      expect(retryPrompt.slice(firstPrompt.length)).toContain(expectedError);
    },
  );

  test('the correction for thousands of errors is truncated', async () => {
    const model = createStubModel({
      evidence_interpretation: [{ limitations: Array(5000).fill('') }],
    });

    await runPipeline(model);

    const [firstPrompt, retryPrompt] = model.listPrompts('evidence_interpretation');
    expect(retryPrompt.length - firstPrompt.length).toBeLessThan(2100);
  });

  test.each([
    ['kept with a note', 'Is it granite?', 'Probably.'],
    ['dropped without a note', null, null],
  ])('noteAnswer is %s', async (_description, note, expectedAnswer) => {
    const model = createStubModel({ evidence_interpretation: [{ noteAnswer: 'Probably.' }] });

    const result = await runPipeline(model, { fieldContext: buildFieldContext({ note }) });

    expect(result.noteAnswer).toBe(expectedAnswer);
  });

  test('each stage has a retry of its own', async () => {
    const model = createStubModel({
      evidence_observations: ['not JSON'],
      evidence_interpretation: ['not JSON'],
    });

    expect((await runPipeline(model)).primary.label).toBe('Granite');
  });

  test('citations are sorted and deduplicated', async () => {
    const model = createStubModel({ evidence_interpretation: [citeObservations([3, 1, 3])] });

    expect((await runPipeline(model)).primary.observationNumbers).toEqual([1, 3]);
  });

  test('the interpretation cannot change an observation', async () => {
    const model = createStubModel({
      evidence_observations: [{ observations: buildObservations('The grains interlock.') }],
      evidence_interpretation: [{ ...ONE_CITATION, observations: ['It is granite.'] }],
    });

    expect((await runPipeline(model)).observations).toEqual(['The grains interlock.']);
  });

  test('a single photo has no comparison', async () => {
    const model = createStubModel({ evidence_interpretation: [{ comparison: 'Not applicable.' }] });

    expect((await runPipeline(model)).comparison).toBeNull();
  });
});
