import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { findInterpretiveTerms } from '../../src/analysis/rules/interpretiveTerms.js';
import type { ExplainedStep } from '../../src/challenges/schemas.js';
import { readStarterQuestions } from '../../src/challenges/starterContent.js';

/** Characters of 15 pt text in one line of an option on a 320 pt screen. */
const OPTION_LINE_PATTERN = /\S.{0,28}(?= |$)/g;

const pools = {
  practice: await readStarterQuestions('practice'),
  daily: await readStarterQuestions('daily'),
};
const questions = [...pools.practice, ...pools.daily];
const allSteps = questions.flatMap((question) => question.steps);

function getCorrectOption(step: ExplainedStep) {
  return step.options[step.correctIndex];
}

/** The probability that the option at `lengthRank` is correct, with ties broken at random. */
function getLengthGuessProbability(step: ExplainedStep, lengthRank: number) {
  const lengths = step.options.map((option) => option.length).sort((left, right) => left - right);
  if (lengths[lengthRank] !== getCorrectOption(step).length) return 0;
  return 1 / lengths.filter((length) => length === lengths[lengthRank]).length;
}

test('each illustration has exactly one question', async () => {
  const fileNames = await readdir(new URL('../../content/illustrations', import.meta.url));

  expect(questions.map((question) => question.imageFileName).sort()).toEqual(fileNames.sort());
});

test('the practice questions cover five topics', () => {
  expect([...new Set(pools.practice.map((question) => question.topic))]).toEqual([
    'Igneous',
    'Sedimentary',
    'Metamorphic',
    'Structures',
    'Relative age',
  ]);
});

test('no correct observation contains an interpretive term', () => {
  const observations = questions.map((question) => getCorrectOption(question.steps[0]));

  expect(observations.flatMap(findInterpretiveTerms)).toEqual([]);
});

test('no two questions have the same title', () => {
  expect(new Set(questions.map((question) => question.title)).size).toBe(56);
});

test('no title contains an interpretive term', () => {
  expect(questions.flatMap((question) => findInterpretiveTerms(question.title))).toEqual([]);
});

test.each(questions)('no title or prompt names the subject of $imageFileName', (question) => {
  const subjectWords = question.imageFileName.replace('.jpg', '').split('-');
  const text = [question.title, ...question.steps.map((step) => step.prompt)].join(' ');

  expect(text).not.toMatch(new RegExp(`\\b(${subjectWords.join('|')})\\b`, 'i'));
});

test('each explanation has two or three sentences', () => {
  const sentenceCounts = allSteps.map((step) => step.explanation.split(/[.?] /).length);

  expect(new Set(sentenceCounts)).toEqual(new Set([2, 3]));
});

test('each option wraps to at most two lines of 29 characters', () => {
  const options = allSteps.flatMap((step) => step.options);

  expect(options.filter((option) => [...option.matchAll(OPTION_LINE_PATTERN)].length > 2)).toEqual(
    [],
  );
});

// Guessing among four options is correct for 6.5 of 26 questions, and for 7.5 of 30.
describe.each([
  ['practice', 'observation', 8],
  ['practice', 'interpretation', 8],
  ['practice', 'verification', 8],
  ['daily', 'observation', 9],
  ['daily', 'interpretation', 9],
  ['daily', 'verification', 9],
] as const)('in the %s pool’s %s step', (poolName, stage, maxCorrectCount) => {
  const steps = pools[poolName]
    .flatMap((question) => question.steps)
    .filter((step) => step.stage === stage);

  test.each([0, 1, 2, 3])('always choosing index %i scores near chance', (optionIndex) => {
    const correctCount = steps.filter((step) => step.correctIndex === optionIndex).length;

    expect(correctCount).toBeLessThanOrEqual(maxCorrectCount);
  });

  test.each([0, 1, 2, 3])('always choosing length rank %i scores near chance', (lengthRank) => {
    const correctCount = steps.reduce(
      (sum, step) => sum + getLengthGuessProbability(step, lengthRank),
      0,
    );

    expect(correctCount).toBeLessThanOrEqual(maxCorrectCount);
  });
});
