import { expect, test } from 'vitest';
import { answerFollowUp } from '../../src/analysis/pipeline.js';
import { buildEvidence, runPipeline, UNABORTED_SIGNAL } from '../support/pipeline.js';
import { createStubModel } from '../support/stubModel.js';

const result = await runPipeline(createStubModel());

function requestAnswer(...answers: string[]) {
  const model = createStubModel({ follow_up_answer: answers.map((answer) => ({ answer })) });
  return answerFollowUp(
    model,
    buildEvidence(),
    { result, question: 'Is it safe?' },
    UNABORTED_SIGNAL,
  );
}

test('an answer that calls vinegar safe is accepted', async () => {
  const answer = await requestAnswer('Vinegar is safe to use instead of acid.');

  expect(answer).toBe('Vinegar is safe to use instead of acid.');
});

test.each([
  ['denies a health risk', 'It poses no health risk.'],
  ['has 2,001 characters', 'a'.repeat(2001)],
  ['has a lone surrogate', 'It is \ud83d.'],
])('an answer that %s is replaced by its retry', async (_description, answer) => {
  expect(await requestAnswer(answer, 'A photo cannot show that.')).toBe(
    'A photo cannot show that.',
  );
});
