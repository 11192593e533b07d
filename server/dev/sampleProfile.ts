import dayjs, { type Dayjs } from 'dayjs';
import { updateProfile } from '../src/accounts/profile.js';
import { signInUser } from '../src/accounts/signIn.js';
import { submitAttempt } from '../src/challenges/attempts.js';
import { getTodayChallenge } from '../src/challenges/challenges.js';
import { findChallenge } from '../src/challenges/queries.js';
import type { Dependencies } from '../src/dependencies.js';
import { creditProfile } from './creditProfile.js';
import { loadSampleInvestigation } from './sampleInvestigationLoader.js';
import { SAMPLE_INVESTIGATIONS } from './sampleInvestigations.js';

const SAMPLE_AUTH_SUBJECT = 'apple:sample';
const PURCHASED_CREDIT_COUNT = 10;
const STREAK_DAYS = 3;

function replaceClock(dependencies: Dependencies, time: Dayjs): Dependencies {
  return { ...dependencies, getCurrentTime: () => time.toDate() };
}

async function completeDailyChallenge(dependencies: Dependencies, userId: string): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { id } = await getTodayChallenge(dependencies, userId, { timeZone });
  const challenge = await findChallenge(dependencies.pool, userId, id);
  if (!challenge) throw new Error(`Challenge ${id} does not exist.`);
  const answers = challenge.steps.map(({ correctIndex }) => correctIndex);
  await submitAttempt(dependencies, userId, id, { answers, timeZone });
}

/**
 * Does nothing if the profile exists. Call it after loading the starter challenges and the sample
 * map, and before starting the server, whose deadline timer would fail the backdated runs.
 */
export async function loadSampleProfile(dependencies: Dependencies): Promise<void> {
  const { pool, getCurrentTime } = dependencies;
  const { rows } = await pool.query('SELECT FROM profiles WHERE auth_subject = $1', [
    SAMPLE_AUTH_SUBJECT,
  ]);
  if (rows.length > 0) return;

  const now = dayjs(getCurrentTime());
  const { profile } = await signInUser(dependencies, {
    provider: 'apple',
    identityToken: 'sample',
  });
  await updateProfile(dependencies, profile.id, {
    hasAiConsent: true,
    modelProviderName: profile.modelProviderName,
    consentVersion: profile.consentVersion,
  });
  await creditProfile(pool, profile.id, PURCHASED_CREDIT_COUNT);

  for (const sample of SAMPLE_INVESTIGATIONS) {
    const captureTime = now.subtract(sample.ageMinutes, 'minute');
    await loadSampleInvestigation(replaceClock(dependencies, captureTime), profile.id, sample);
  }
  for (let dayOffset = STREAK_DAYS; dayOffset >= 1; dayOffset -= 1) {
    await completeDailyChallenge(
      replaceClock(dependencies, now.subtract(dayOffset, 'day')),
      profile.id,
    );
  }
}
