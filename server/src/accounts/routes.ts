import { consumeRateLimit, type RateLimit } from '../http/rateLimits.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { deleteAccount } from './accountDeletion.js';
import { getProfile, updateProfile } from './profile.js';
import {
  accountDeletionSchema,
  profileSchema,
  profileUpdateSchema,
  signInRequestSchema,
  signInResponseSchema,
} from './schemas.js';
import { deleteSession } from './sessions.js';
import { signInUser } from './signIn.js';

const SIGN_IN_LIMIT: RateLimit = { name: 'sign_in', maxCount: 2000, windowSeconds: 3600 };

export const accountRoutes = [
  definePublicRoute(
    {
      operationId: 'createSession',
      summary: 'Exchange an identity token for a session token',
      method: 'post',
      path: '/auth/session',
      body: signInRequestSchema,
      response: signInResponseSchema,
      errors: {
        401: '`invalid_identity_token`',
        429: '`rate_limited`',
        503: '`identity_provider_unavailable`',
      },
    },
    async ({ body, ipAddress }, dependencies) => {
      await consumeRateLimit(dependencies.pool, SIGN_IN_LIMIT, ipAddress ?? 'unknown');
      return signInUser(dependencies, body);
    },
  ),
  defineRoute(
    {
      operationId: 'deleteSession',
      summary: 'Revoke the current session token',
      method: 'delete',
      path: '/auth/session',
    },
    ({ tokenHash }, { pool }) => deleteSession(pool, tokenHash),
  ),
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Get the profile',
      method: 'get',
      path: '/account',
      response: profileSchema,
    },
    ({ userId }, dependencies) => getProfile(dependencies, userId),
  ),
  defineRoute(
    {
      operationId: 'updateAccount',
      summary: 'Change the display name or the AI consent',
      method: 'patch',
      path: '/account',
      body: profileUpdateSchema,
      response: profileSchema,
      errors: {
        403: '`consent_required`: the agreement names no provider',
        409: '`consent_outdated`, `edit_conflict`',
      },
    },
    async ({ userId, body }, dependencies) => {
      await updateProfile(dependencies, userId, body);
      return getProfile(dependencies, userId);
    },
  ),
  defineRoute(
    {
      operationId: 'deleteAccount',
      summary: 'Delete the account with all its records and images',
      method: 'delete',
      path: '/account',
      response: accountDeletionSchema,
    },
    ({ userId }, dependencies) => deleteAccount(dependencies, userId),
  ),
];
