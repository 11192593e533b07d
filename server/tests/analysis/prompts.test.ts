import { describe, expect, test } from 'vitest';
import { answerFollowUp } from '../../src/analysis/pipeline.js';
import { buildObservationPrompt } from '../../src/analysis/prompts/observationPrompt.js';
import {
  buildEvidence,
  buildFieldContext,
  buildFinding,
  runPipeline,
  SHARP_IMAGE,
  UNABORTED_SIGNAL,
} from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

function buildMapUnit(fields = {}) {
  return {
    name: 'Rundle Group',
    lithology: null,
    ageName: null,
    description: null,
    distanceKm: null,
    ...fields,
  };
}

async function getInterpretationPrompt(contextFields = {}) {
  const model = createStubModel();
  await runPipeline(model, { fieldContext: buildFieldContext(contextFields) });
  return model.listPrompts('evidence_interpretation')[0];
}

describe('the observation prompt', () => {
  test.each([
    ['outcrop', 'Log the face'],
    ['core', 'Transcribe every label'],
    ['map', 'Transcribe the title'],
    ['field_note', 'Transcribe the whole page'],
  ])('of type %s asks for a full record in mode deep only', (evidenceType, instruction) => {
    expect(buildObservationPrompt(evidenceType, 'deep', 1)).toContain(instruction);
    expect(buildObservationPrompt(evidenceType, 'quick', 1)).not.toContain(instruction);
  });

  test('is not changed by findings or notes', async () => {
    const model = createStubModel();
    const fieldContext = buildFieldContext({
      findings: [buildFinding()],
      observationNotes: [{ text: 'Heavy.', testName: null }],
    });

    await runPipeline(model);
    await runPipeline(model, { fieldContext });

    expect(model.requests[2]).toEqual(model.requests[0]);
  });
});

describe('the interpretation prompt', () => {
  test('holds the safety notes of the catalog', async () => {
    expect(await getInterpretationPrompt()).toContain(
      '- magnet: Keep it away from a suspected meteorite',
    );
  });

  test.each([
    ['It fizzes', 'It fizzes'],
    [null, 'The user could not tell.'],
  ])('holds a finding whose text is %j', async (text, expectedResult) => {
    expect(await getInterpretationPrompt({ findings: [buildFinding({ text })] })).toContain(
      `[{"test":"Dilute acid","instruction":"Add a drop.","result":"${expectedResult}"}]`,
    );
  });

  test('with findings, asks for no repeated test', async () => {
    expect(await getInterpretationPrompt({ findings: [buildFinding()] })).toContain(
      'Do not repeat a test that the user has done',
    );
  });

  test('holds the distance of a map unit, rounded to 100 m', async () => {
    const mapUnits = [buildMapUnit({ distanceKm: 1.23456 })];

    expect(await getInterpretationPrompt({ mapUnits })).toContain('"distanceKm":1.2}');
  });

  test('asks for the hazards of what the comparison names', async () => {
    expect(await getInterpretationPrompt()).toMatch(/^- hazards: .*your comparison says/m);
  });

  test('limits the candidates to photo 1 when the subjects differ', async () => {
    const model = createStubModel({ evidence_observations: [{ isSameSubject: false }] });

    await runPipeline(model, { images: [SHARP_IMAGE, SHARP_IMAGE] });

    expect(model.listPrompts('evidence_interpretation')[0]).toContain('subject of photo 1 only');
  });
});

describe('bounds', () => {
  const observationNotes = Array.from({ length: 1002 }, (_, index) => ({
    text: `Note ${index + 1}.`.padEnd(2000, 'x'),
    testName: null,
  }));
  const mapUnits = Array.from({ length: 50 }, (_, index) =>
    buildMapUnit({
      name: `Unit ${50 - index}`,
      description: 'x'.repeat(100_000),
      distanceKm: 50 - index,
    }),
  );
  const findings = Array(500).fill(buildFinding({ text: '<'.repeat(500) }));

  test('1,002 long notes are cut to the newest', async () => {
    const prompt = await getInterpretationPrompt({ observationNotes });

    expect(prompt.match(/Note \d+/g)).toEqual([
      'Note 998',
      'Note 999',
      'Note 1000',
      'Note 1001',
      'Note 1002',
    ]);
  });

  test('50 units with long descriptions are cut to the nearest', async () => {
    const prompt = await getInterpretationPrompt({ mapUnits });

    expect(prompt.match(/(?<=Unit )\d+/g).join(' ')).toBe('1 2 3 4 5 6 7 8 9 10 11 12');
  });

  test('an interpretation prompt with every list overfull is under 60,000 characters', async () => {
    const prompt = await getInterpretationPrompt({ observationNotes, mapUnits, findings });

    expect(prompt.length).toBeLessThan(60_000);
  });

  test('a follow-up prompt with every list overfull is under 60,000 characters', async () => {
    const model = createStubModel();
    const fieldContext = buildFieldContext({ observationNotes, mapUnits, findings });
    const followUp = { result: await runPipeline(model), question: 'Why?' };

    await answerFollowUp(model, buildEvidence({ fieldContext }), followUp, UNABORTED_SIGNAL);

    expect(model.listPrompts('follow_up_answer')[0].length).toBeLessThan(60_000);
  });
});
