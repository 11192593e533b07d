import { formatStreak, getScoreCaption } from '@/src/lib/challenges/labels';
import { buildAttempt } from '../../support/challengeBuilders';

test.each([
  [0, 'Start a streak'],
  [1, '1-day streak'],
])('a streak of %i is labelled "%s"', (streak, expected) => {
  expect(formatStreak(streak)).toBe(expected);
});

test.each([
  [0, 'See why below'],
  [1, 'A start'],
  [2, 'Good eye'],
  [3, 'Full marks'],
])('a score of %i has the caption "%s"', (score, expected) => {
  expect(getScoreCaption(buildAttempt({ score }))).toBe(expected);
});
