import { beforeEach } from 'vitest';
import { storeChallengeImage } from '../../src/challenges/contentStorage.js';
import { sampleJpeg } from '../support/images.js';
import { startTestServer } from '../support/testServer.js';
import type { TestUser } from '../support/users.js';

const CORRECT_ANSWERS = [0, 1, 2];

export const VALID_STEPS = ['observation', 'interpretation', 'verification'].map(
  (stage, stepIndex) => ({
    stage,
    prompt: `Which ${stage}?`,
    options: ['A', 'B', 'C'],
    correctIndex: CORRECT_ANSWERS[stepIndex],
    explanation: `About the ${stage}.`,
  }),
);

/** Starts a server that has one challenge image, and no challenge at the start of each test. */
export async function startChallengeServer() {
  const server = await startTestServer();
  const imageKey = await storeChallengeImage(server.pool, server.dependencies.imageStore, {
    file: sampleJpeg,
    credit: 'Photo: A. Rivera',
  });
  beforeEach(async () => {
    await server.pool.query('DELETE FROM challenges');
  });

  async function insertChallenge(columns = {}) {
    const defaults = { date: null, topic: 'Igneous', title: 'A quarry', steps: VALID_STEPS };
    const row = { ...defaults, imageKey, isInDailyPool: false, ...columns };
    const { rows } = await server.pool.query(
      `INSERT INTO challenges (date, topic, title, image_key, steps, is_in_daily_pool)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
      [row.date, row.topic, row.title, row.imageKey, JSON.stringify(row.steps), row.isInDailyPool],
    );
    return rows[0].id;
  }

  function setCurrentTime(timestamp: string) {
    server.dependencies.getCurrentTime = () => new Date(timestamp);
  }

  return { ...server, imageKey, insertChallenge, setCurrentTime };
}

export async function getToday(user: TestUser, timeZone = 'UTC') {
  return (await user.api.get('/challenges/today').query({ timeZone }).expect(200)).body;
}

export async function listPractice(user: TestUser) {
  return (await user.api.get('/challenges/practice').expect(200)).body;
}

export function postAttempt(user: TestUser, challengeId: string, fields = {}) {
  return user.api
    .post(`/challenges/${challengeId}/attempts`)
    .send({ answers: CORRECT_ANSWERS, timeZone: 'UTC', ...fields });
}

export async function submitAttempt(user: TestUser, challengeId: string, fields = {}) {
  return (await postAttempt(user, challengeId, fields).expect(200)).body;
}

export async function completeToday(user: TestUser, timeZone = 'UTC') {
  return submitAttempt(user, (await getToday(user, timeZone)).id, { timeZone });
}
