import { z } from 'zod';
import { idParamsSchema } from '../commonSchemas.js';
import { defineRoute } from '../http/route.js';
import { submitAttempt } from './attempts.js';
import { getTodayChallenge, listPracticeChallenges } from './challenges.js';
import {
  attemptRequestSchema,
  attemptResultSchema,
  challengeSchema,
  localZoneSchema,
  todayChallengeSchema,
} from './schemas.js';

export const challengeRoutes = [
  defineRoute(
    {
      operationId: 'getTodayChallenge',
      summary: "Get the local date's challenge, the streak and this week's completed dates",
      method: 'get',
      path: '/challenges/today',
      query: localZoneSchema,
      response: todayChallengeSchema,
      errors: { 404: '`no_challenge`' },
    },
    ({ userId, query }, dependencies) => getTodayChallenge(dependencies, userId, query),
  ),
  defineRoute(
    {
      operationId: 'listPracticeChallenges',
      summary: 'List the practice questions, grouped by topic, each with its latest attempt',
      method: 'get',
      path: '/challenges/practice',
      response: z.array(challengeSchema),
    },
    ({ userId }, { pool }) => listPracticeChallenges(pool, userId),
  ),
  defineRoute(
    {
      operationId: 'submitAttempt',
      summary: 'Score the answers; repeating a daily challenge returns its first attempt',
      method: 'post',
      path: '/challenges/:id/attempts',
      params: idParamsSchema,
      body: attemptRequestSchema,
      response: attemptResultSchema,
      errors: { 409: '`challenge_changed`' },
    },
    ({ userId, params, body }, dependencies) =>
      submitAttempt(dependencies, userId, params.id, body),
  ),
];
