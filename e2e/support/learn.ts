import type { Page } from '@playwright/test';
import type { ExplainedStep } from '@/src/lib/api/generated/types.gen';
import { queryDatabase } from './database';
import type { TestUser } from './fixtures';
import { getButton } from './pages';

export function getChallengeCard(page: Page) {
  return getButton(page, /^Today’s challenge/);
}

/** Sets a streak that ended yesterday. Returns today's steps, with their answers. */
export async function setStreak(
  user: TestUser,
  streak: number,
  timeZone: string,
): Promise<ExplainedStep[]> {
  const { id, date } = await (
    await user.api.get('/challenges/today', { params: { timeZone } })
  ).json();
  await queryDatabase(
    'UPDATE profiles SET streak = $2, last_challenge_date = $3::date - 1 WHERE id = $1',
    [user.id, streak, date],
  );
  const [{ steps }] = await queryDatabase('SELECT steps FROM challenges WHERE id = $1', [id]);
  return steps;
}

/** Selects one option in each step, and stays on the last of those steps. */
export async function selectAnswers(page: Page, optionIndexes: number[]) {
  for (const [stepIndex, optionIndex] of optionIndexes.entries()) {
    if (stepIndex > 0) await getButton(page, 'Next').click();
    await page.getByRole('radio').nth(optionIndex).click();
  }
}

export async function submitAnswers(page: Page, optionIndexes: number[]) {
  await selectAnswers(page, optionIndexes);
  await getButton(page, 'Check answers').click();
}
