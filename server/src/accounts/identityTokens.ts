import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { HttpError } from '../http/httpError.js';

const CLOCK_TOLERANCE_SECONDS = 30;

export interface Identity {
  subject: string;
  email: string | null;
  name: string | null;
}

type TokenVerifier = (identityToken: string) => Promise<Identity>;

export class InvalidIdentityTokenError extends HttpError {
  constructor(reason: string) {
    super(401, 'invalid_identity_token', `identityToken was rejected: ${reason}.`);
  }
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().nullish(),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(true),
  name: z.string().trim().nullish(),
});

/** Distinguishes a key set that cannot be fetched (503) from a token that matches no key (401). */
function createKeyResolver(jwksUrl: URL): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(jwksUrl);
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      const message = `Cannot read signing keys from ${jwksUrl.href} (${String(error)}).`;
      throw new HttpError(503, 'identity_provider_unavailable', message);
    }
  };
}

export function createTokenVerifier(
  jwksUrl: URL,
  issuers: string[],
  audience: string,
): TokenVerifier {
  const resolveKey = createKeyResolver(jwksUrl);
  return async (identityToken) => {
    try {
      const { payload } = await jwtVerify(identityToken, resolveKey, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      const claims = claimsSchema.parse(payload);
      return {
        subject: claims.sub,
        email: claims.email && claims.email_verified ? claims.email : null,
        name: claims.name || null,
      };
    } catch (error) {
      if (error instanceof errors.JOSEError) throw new InvalidIdentityTokenError(error.message);
      throw error;
    }
  };
}
