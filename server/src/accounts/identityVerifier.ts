import { exchangeAuthorizationCode, revokeRefreshToken } from './appleTokens.js';
import { APPLE_ISSUER, type AppleIdentityConfig, type IdentityConfig } from './identityConfig.js';
import { createTokenVerifier, InvalidIdentityTokenError, type Identity } from './identityTokens.js';
import type { IdentityProvider } from './schemas.js';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface IdentityVerifier {
  verifyToken(provider: IdentityProvider, identityToken: string): Promise<Identity>;
  /** Returns Apple's refresh token, encrypted for storage. */
  exchangeAppleCode(authorizationCode: string): Promise<string>;
  revokeAppleToken(encryptedRefreshToken: string): Promise<void>;
}

export function createIdentityVerifier({ apple, google }: IdentityConfig): IdentityVerifier {
  const tokenVerifiers = {
    apple:
      apple &&
      createTokenVerifier(new URL('/auth/keys', apple.baseUrl), [APPLE_ISSUER], apple.bundleId),
    google:
      google && createTokenVerifier(new URL(google.jwksUrl), GOOGLE_ISSUERS, google.webClientId),
  };

  function requireAppleConfig(): AppleIdentityConfig {
    if (!apple) throw new Error('The APPLE_* variables are not set.');
    return apple;
  }

  return {
    async verifyToken(provider, identityToken) {
      const verifyProviderToken = tokenVerifiers[provider];
      if (!verifyProviderToken) {
        throw new InvalidIdentityTokenError(`provider "${provider}" is not configured`);
      }
      return verifyProviderToken(identityToken);
    },
    exchangeAppleCode: async (code) => exchangeAuthorizationCode(requireAppleConfig(), code),
    revokeAppleToken: async (token) => revokeRefreshToken(requireAppleConfig(), token),
  };
}
