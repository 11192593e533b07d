import { screen } from '@testing-library/react-native';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { buildAttempt, buildTodayChallenge } from './challengeBuilders';
import type { FakeRequest } from './fakeApi';
import { launchApp, pressButton, pressControl } from './renderApp';
import { createTestContext } from './testContext';

export const TODAY_ROUTE = 'GET /challenges/today';
export const PRACTICE_ROUTE = 'GET /challenges/practice';
export const ATTEMPT_ROUTE = 'POST /challenges/:id/attempts';

/** Adds challenge routes that serve `challenges`. A daily attempt increments the streak. */
export async function createLearnContext({
  today = buildTodayChallenge(),
  practice = [] as Challenge[],
} = {}) {
  const context = await createTestContext();
  const challenges = { today, practice };

  function handleAttempt({ params, body }: FakeRequest) {
    const attempt = buildAttempt({ challengeId: params.id, answers: body.answers });
    if (params.id === today.id) {
      today.attempt = attempt;
      challenges.today.streak += 1;
      challenges.today.completedDates.push(today.date);
    }
    return { ...attempt, streak: challenges.today.streak };
  }

  context.api.setHandler(TODAY_ROUTE, () => challenges.today);
  context.api.setHandler(PRACTICE_ROUTE, () => challenges.practice);
  context.api.setHandler(ATTEMPT_ROUTE, handleAttempt);
  return { ...context, challenges, handleAttempt };
}

export async function renderLearn(
  initialUrl: string,
  options?: Parameters<typeof createLearnContext>[0],
) {
  const context = await createLearnContext(options);
  await launchApp(context, initialUrl);
  return context;
}

/** Answers the first two steps correctly, and stops before submitting. */
export async function selectAnswers(lastOption = 'Use acid') {
  await pressControl('radio', 'An arch');
  await pressButton('Next');
  await pressControl('radio', 'An antiform');
  await pressButton('Next');
  await pressControl('radio', lastOption);
}

export async function submitAnswers(lastOption?: string) {
  await selectAnswers(lastOption);
  await pressButton('Check answers');
}

export function findChallengeCard(details: string) {
  return screen.findByRole('button', { name: `Today’s challenge, ${details}` });
}
