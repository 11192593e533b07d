import { compactDecrypt, CompactEncrypt, SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ISSUER, type AppleIdentityConfig } from './identityConfig.js';

const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

function signClientSecret(config: AppleIdentityConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.bundleId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(config.privateKey);
}

/** Returns the response body. */
async function postForm(
  config: AppleIdentityConfig,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const response = await fetch(new URL(path, config.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: config.bundleId,
      client_secret: await signClientSecret(config),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Apple ${path} returned status ${response.status}: ${body}`);
  return body;
}

/** Returns the refresh token, encrypted for storage. */
export async function exchangeAuthorizationCode(
  config: AppleIdentityConfig,
  authorizationCode: string,
): Promise<string> {
  const body = await postForm(config, '/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  const refreshToken = tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(config.tokenEncryptionKey);
}

export async function revokeRefreshToken(
  config: AppleIdentityConfig,
  encryptedRefreshToken: string,
): Promise<void> {
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, config.tokenEncryptionKey);
  await postForm(config, '/auth/revoke', {
    token: Buffer.from(plaintext).toString(),
    token_type_hint: 'refresh_token',
  });
}
