import { runTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { getProfile } from './profile.js';
import { upsertProfile } from './profileQueries.js';
import { restoreScanUsage } from './scanQuota.js';
import type { SignInRequest, SignInResponse } from './schemas.js';
import { createSession } from './sessions.js';

/** The token is needed only for revocation at deletion, so a failure does not block sign-in. */
async function obtainAppleRefreshToken(
  { identityVerifier, logger }: Dependencies,
  { provider, authorizationCode }: SignInRequest,
): Promise<string | null> {
  if (provider !== 'apple' || !authorizationCode) return null;
  try {
    return await identityVerifier.exchangeAppleCode(authorizationCode);
  } catch (error) {
    logger.error({ error }, 'Apple authorizationCode exchange failed');
    return null;
  }
}

export async function signInUser(
  dependencies: Dependencies,
  request: SignInRequest,
): Promise<SignInResponse> {
  const { pool, identityVerifier, getCurrentTime } = dependencies;
  const identity = await identityVerifier.verifyToken(request.provider, request.identityToken);
  const encryptedAppleRefreshToken = await obtainAppleRefreshToken(dependencies, request);
  const authSubject = `${request.provider}:${identity.subject}`;

  const session = await runTransaction(pool, async (transaction) => {
    const userId = await upsertProfile(transaction, {
      authSubject,
      email: identity.email,
      displayName: request.displayName || identity.name,
      encryptedAppleRefreshToken,
    });
    await restoreScanUsage(transaction, userId, authSubject);
    return { userId, token: await createSession(transaction, userId, getCurrentTime()) };
  });
  return { sessionToken: session.token, profile: await getProfile(dependencies, session.userId) };
}
