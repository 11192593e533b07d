import { describe, expect, test } from 'vitest';
import { parseOutput } from '../../src/analysis/modelCall.js';
import { followUpOutputSchema } from '../../src/analysis/outputSchemas.js';
import { buildSteps, ONE_CITATION, runPipeline, SHARP_IMAGE } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

describe('parseOutput', () => {
  const answerSchema = followUpOutputSchema.pick({ answer: true });

  test.each([
    ['a JSON fence', '```json\n{"answer":"No."}\n```'],
    ['a bare fence', '\n```\n{"answer":"No."}\n```\n'],
    ['a leading think block', '<think>\nIs it {granite}?\n</think>\n{"answer":"No."}'],
    ['a think block and a fence', '<think></think>\n```JSON\r\n{"answer":"No."}\r\n```'],
  ])('removes %s', (_description, text) => {
    expect(parseOutput(text, answerSchema)).toEqual({ answer: 'No.' });
  });

  test.each([
    ['prose around the JSON', 'Here it is: {"answer":"No."}'],
    ['two fences', '```json\n{"answer":"No."}\n```\n```json\n{"answer":"Yes."}\n```'],
  ])('rejects %s', (_description, text) => {
    expect(() => parseOutput(text, answerSchema)).toThrow('not valid JSON');
  });
});

describe('marks', () => {
  const POINT = { x: 0, y: 1000 };

  async function analyzeMarks(observations: object[], imageCount: number) {
    const model = createStubModel({
      evidence_observations: [{ observations }],
      evidence_interpretation: [ONE_CITATION],
    });
    const result = await runPipeline(model, { images: Array(imageCount).fill(SHARP_IMAGE) });
    return result.observationMarks;
  }

  test.each([
    ['a valid mark is kept', { photoNumber: 2, point: POINT }, { photoNumber: 2, point: POINT }],
    [
      'x above 1000 gives no point',
      { photoNumber: 2, point: { x: 1001, y: 5 } },
      { photoNumber: 2, point: null },
    ],
    [
      'a negative y gives no point',
      { photoNumber: 1, point: { x: 5, y: -1 } },
      { photoNumber: 1, point: null },
    ],
    [
      'a missing photo gives photo 1 and no point',
      { photoNumber: 3, point: POINT },
      { photoNumber: 1, point: null },
    ],
    [
      'a fractional photo gives photo 1 and no point',
      { photoNumber: 1.5, point: POINT },
      { photoNumber: 1, point: null },
    ],
  ])('%s', async (_description, mark, expectedMark) => {
    expect(await analyzeMarks([{ text: 'It is grey.', ...mark }], 2)).toEqual([expectedMark]);
  });

  test('a wrong number for the only photo keeps its point', async () => {
    const marks = await analyzeMarks([{ text: 'It is grey.', photoNumber: 0, point: POINT }], 1);

    expect(marks).toEqual([{ photoNumber: 1, point: POINT }]);
  });

  test('the mark of a dropped observation is dropped', async () => {
    const observations = ['It is grey.', 'It is granite.', 'It is dull.', 'It is round.'].map(
      (text, index) => ({ text, photoNumber: 1, point: { x: index, y: 0 } }),
    );

    const marks = await analyzeMarks(observations, 1);

    expect(marks.map(({ point }) => point.x)).toEqual([0, 2, 3]);
  });
});

describe('verification tests', () => {
  async function analyzeSteps(verificationSteps: object[]) {
    const model = createStubModel({
      evidence_interpretation: [{ ...ONE_CITATION, verificationSteps }],
    });
    return (await runPipeline(model)).verificationTests;
  }

  async function analyzeOutcomes(outcomes: object[]) {
    const [magnetTest] = await analyzeSteps([
      { fieldTest: 'magnet', instruction: 'Try it.', outcomes },
    ]);
    return magnetTest.outcomes;
  }

  test('the name, safety note and household method come from the catalog', async () => {
    expect(await analyzeSteps(buildSteps('wet_surface', 'hand_lens'))).toMatchObject([
      {
        name: 'Wet the surface',
        safetyNote: 'Use water. Never lick or taste a rock.',
        householdMethod: null,
      },
      {
        name: 'Hand lens',
        safetyNote: null,
        householdMethod: 'No lens? Zoom in with your phone’s camera, in good light.',
      },
    ]);
  });

  test('unknown and repeated candidate numbers are dropped', async () => {
    const outcomes = await analyzeOutcomes([
      { text: 'It pulls', candidateNumbers: [2, 3, 0, 2, 1.5, 1] },
      { text: 'No pull', candidateNumbers: [1] },
    ]);

    expect(outcomes[0].candidateNumbers).toEqual([1, 2]);
  });

  test('outcomes that omit a candidate are kept as written', async () => {
    const outcomes = [
      { text: 'It pulls', candidateNumbers: [1] },
      { text: 'No pull', candidateNumbers: [] },
    ];

    expect(await analyzeOutcomes(outcomes)).toEqual(outcomes);
  });

  test('a single outcome is dropped', async () => {
    expect(await analyzeOutcomes([{ text: 'It pulls', candidateNumbers: [1] }])).toEqual([]);
  });
});
