import { describe, expect, test } from 'vitest';
import { buildCandidate, buildSteps, runPipeline, SHARP_IMAGE } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

const MIXED_OBSERVATIONS = {
  observations: ['Quartz is common.', 'The grains interlock.', 'It is probably old.'],
};
const ONE_CITATION = {
  primary: buildCandidate(),
  alternatives: [buildCandidate({ label: 'Syenite' })],
};

describe('observations', () => {
  test('a wording violation is retried with its terms named', async () => {
    const model = createStubModel({ evidence_observations: [MIXED_OBSERVATIONS] });

    await runPipeline(model);

    expect(model.listPrompts('evidence_observations')[1]).toContain('terms: quartz, probably.');
  });

  test('observations that still violate are dropped before numbering', async () => {
    const model = createStubModel({
      evidence_observations: [MIXED_OBSERVATIONS, MIXED_OBSERVATIONS],
      evidence_interpretation: [ONE_CITATION],
    });

    const result = await runPipeline(model);

    expect(result.observations).toEqual(['The grains interlock.']);
    expect(model.listPrompts('evidence_interpretation')[0]).toContain(
      '[{"number":1,"text":"The grains interlock."}]',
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
      evidence_observations: [{ observations: [' ', 'The grains interlock.'] }],
      evidence_interpretation: [ONE_CITATION],
    });

    expect((await runPipeline(model)).observations).toEqual(['The grains interlock.']);
  });

  test('the run fails when no observation is left', async () => {
    const output = { observations: ['It is granite.'] };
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
    ['a citation past the last observation', citeObservations([5]), 'has 5; expected 1 to 4'],
    ['a citation of observation 0', citeObservations([0]), 'has 0; expected 1 to 4'],
    ['a fractional citation', citeObservations([1.5]), 'has 1.5; expected 1 to 4'],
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
    ['a valuation', { primary: buildCandidate({ reasoning: 'Worth £200.' }) }, 'monetary value'],
    ['a safety assurance', { limitations: ['The face is safe.'] }, 'called something safe'],
  ])(
    'output with %s is retried with the error named',
    async (_description, output, expectedError) => {
      const model = createStubModel({ evidence_interpretation: [output] });

      await runPipeline(model, { images: [SHARP_IMAGE, SHARP_IMAGE] });

      const [firstPrompt, retryPrompt] = model.listPrompts('evidence_interpretation');
      expect(retryPrompt.slice(firstPrompt.length)).toContain(expectedError);
    },
  );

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
      evidence_observations: [{ observations: ['The grains interlock.'] }],
      evidence_interpretation: [{ ...ONE_CITATION, observations: ['It is granite.'] }],
    });

    expect((await runPipeline(model)).observations).toEqual(['The grains interlock.']);
  });

  test('a single photo has no comparison', async () => {
    const model = createStubModel({ evidence_interpretation: [{ comparison: 'Not applicable.' }] });

    expect((await runPipeline(model)).comparison).toBeNull();
  });
});
