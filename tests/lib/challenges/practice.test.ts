import { findNextChallenge, groupByTopic } from '@/src/lib/challenges/practice';
import { buildAttempt, buildChallenge } from '../../support/challengeBuilders';

const granite = buildChallenge({ topic: 'Igneous', imageKey: 'first.jpg' });
const basalt = buildChallenge({ topic: 'Igneous', attempt: buildAttempt() });
const diorite = buildChallenge({ topic: 'Igneous' });
const fold = buildChallenge({ topic: 'Structures', imageKey: 'second.jpg' });

test('topics keep their order and use their first image as the cover', () => {
  expect(groupByTopic([fold, granite, basalt])).toEqual([
    { name: 'Structures', coverImageKey: 'second.jpg', challenges: [fold] },
    { name: 'Igneous', coverImageKey: 'first.jpg', challenges: [granite, basalt] },
  ]);
});

test('the next question skips answered ones', () => {
  expect(findNextChallenge([granite, basalt, diorite], granite)).toBe(diorite);
});

test('an earlier question in the same topic precedes another topic', () => {
  expect(findNextChallenge([granite, basalt, fold], basalt)).toBe(granite);
});

test('a completed topic leads to the next topic', () => {
  expect(findNextChallenge([basalt, fold], basalt)).toBe(fold);
});

test('there is no next question when all the others are answered', () => {
  expect(findNextChallenge([granite, basalt], granite)).toBeUndefined();
});
