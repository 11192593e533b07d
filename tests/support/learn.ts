import { screen } from '@testing-library/react-native';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { buildTodayChallenge } from './challengeBuilders';
import { launchApp, pressButton, pressControl } from './renderApp';
import { createTestContext } from './testContext';

export const TODAY_ROUTE = 'GET /challenges/today';
export const PRACTICE_ROUTE = 'GET /challenges/practice';
export const ATTEMPT_ROUTE = 'POST /challenges/:id/attempts';

export async function createLearnContext({
  today = buildTodayChallenge(),
  practice = [] as Challenge[],
} = {}) {
  const context = await createTestContext();
  return {
    ...context,
    challenges: Object.assign(context.serverData.challenges, { today, practice }),
  };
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
