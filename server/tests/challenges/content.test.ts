import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { findInterpretiveTerms } from '../../src/analysis/rules/interpretiveTerms.js';
import type { ExplainedStep } from '../../src/challenges/schemas.js';
import { readStarterQuestions } from '../../src/challenges/starterContent.js';

/** Guessing among four options is correct for 6.5 of the 26 questions. */
const MAX_CORRECT_GUESS_COUNT = 8;

/** Characters of 15 pt text in one line of an option on a 320 pt screen. */
const OPTION_LINE_PATTERN = /\S.{0,28}(?= |$)/g;

const questions = await readStarterQuestions();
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

test('the questions cover five topics', () => {
  expect([...new Set(questions.map((question) => question.topic))]).toEqual([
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

describe.each(['observation', 'interpretation', 'verification'])('in the %s step', (stage) => {
  const steps = allSteps.filter((step) => step.stage === stage);

  test.each([0, 1, 2, 3])('always choosing index %i scores near chance', (optionIndex) => {
    const correctCount = steps.filter((step) => step.correctIndex === optionIndex).length;

    expect(correctCount).toBeLessThanOrEqual(MAX_CORRECT_GUESS_COUNT);
  });

  test.each([0, 1, 2, 3])('always choosing length rank %i scores near chance', (lengthRank) => {
    const correctCount = steps.reduce(
      (sum, step) => sum + getLengthGuessProbability(step, lengthRank),
      0,
    );

    expect(correctCount).toBeLessThanOrEqual(MAX_CORRECT_GUESS_COUNT);
  });
});
