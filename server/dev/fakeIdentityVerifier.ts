import type { IdentityVerifier } from '../src/accounts/identityVerifier.js';

const SAMPLE_IDENTITY = { subject: 'sample', email: 'field@example.com', name: 'Field Geologist' };

/** Any token signs in the sample profile, except `user:<name>`, which gets a profile of its own. */
export const fakeIdentityVerifier: IdentityVerifier = {
  verifyToken(_provider, identityToken) {
    const name = /^user:(.+)$/.exec(identityToken)?.[1];
    return Promise.resolve(name ? { subject: identityToken, email: null, name } : SAMPLE_IDENTITY);
  },
  exchangeAppleCode: (authorizationCode) => Promise.resolve(`refresh:${authorizationCode}`),
  revokeAppleToken: () => Promise.resolve(),
};
