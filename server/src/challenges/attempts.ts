import { isDeepStrictEqual } from 'node:util';
import { lockProfile } from '../accounts/profileQueries.js';
import { runTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError, NotFoundError } from '../http/httpError.js';
import { updateStreak, upsertAttempt } from './attemptQueries.js';
import { getLocalDate } from './localDates.js';
import { findChallenge } from './queries.js';
import type { AttemptRequest, AttemptResult, ExplainedStep } from './schemas.js';
import { advanceStreak, getStreakOnDate, isPastDeadline } from './streak.js';

/** Returns the current index of each chosen option, which the operator may have reordered. */
function resolveAnswers(
  steps: ExplainedStep[],
  { answers, shownOptions }: AttemptRequest,
): number[] {
  return answers.map((answer, stepIndex) => {
    const currentOptions = steps[stepIndex]?.options ?? [];
    const options = shownOptions?.[stepIndex] ?? currentOptions;
    if (!isDeepStrictEqual(new Set(options), new Set(currentOptions))) {
      const message = `shownOptions.${stepIndex}: the step now has other options`;
      throw new HttpError(409, 'challenge_changed', message);
    }
    const chosenOption = options[answer];
    if (chosenOption === undefined) {
      const message = `answers.${stepIndex}: no option has index ${answer}`;
      throw new HttpError(400, 'invalid_request', message);
    }
    return currentOptions.indexOf(chosenOption);
  });
}

function scoreAnswers(steps: ExplainedStep[], answers: number[]): number {
  return steps.filter((step, stepIndex) => step.correctIndex === answers[stepIndex]).length;
}

export function submitAttempt(
  { pool, getCurrentTime }: Dependencies,
  userId: string,
  challengeId: string,
  request: AttemptRequest,
): Promise<AttemptResult> {
  const now = getCurrentTime();
  const today = getLocalDate(now, request);

  return runTransaction(pool, async (transaction) => {
    // The lock serializes simultaneous attempts, so that exactly one of them is the first.
    const profile = await lockProfile(transaction, userId);
    const challenge = await findChallenge(transaction, userId, challengeId);
    if (!challenge) throw new NotFoundError('Challenge', challengeId);

    const { date, steps } = challenge;
    const isDaily = date !== null;
    // Precedes the date check: after a time zone change, an attempted date can be in the future.
    if (isDaily && challenge.attempt) {
      return { ...challenge.attempt, streak: getStreakOnDate(profile, today) };
    }
    if (isDaily && date > today) throw new NotFoundError('Challenge', challengeId);
    const answers = resolveAnswers(steps, request);

    const attempt = await upsertAttempt(transaction, {
      userId,
      challengeId,
      answers,
      steps,
      score: scoreAnswers(steps, answers),
      isLate: isDaily && isPastDeadline(date, now, request),
      createdAt: now.toISOString(),
    });
    if (!isDaily || attempt.isLate) return { ...attempt, streak: getStreakOnDate(profile, today) };

    const streakState = advanceStreak(profile, date);
    await updateStreak(transaction, userId, streakState);
    return { ...attempt, streak: getStreakOnDate(streakState, today) };
  });
}
