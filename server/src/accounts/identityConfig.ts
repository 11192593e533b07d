import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import {
  ConfigurationError,
  hasVariableWithPrefix,
  parseEnvironment,
  type Environment,
} from '../config.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleIdentityConfig {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  tokenEncryptionKey: Uint8Array;
}

interface GoogleIdentityConfig {
  jwksUrl: string;
  webClientId: string;
}

export interface IdentityConfig {
  apple?: AppleIdentityConfig;
  google?: GoogleIdentityConfig;
}

const privateKeyFileSchema = z.string().transform((filePath, context) => {
  try {
    return createPrivateKey(readFileSync(filePath));
  } catch (error) {
    context.addIssue(`expected the path of a PEM private key: ${String(error)}`);
    return z.NEVER;
  }
});

const appleVariablesSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
  APPLE_TOKEN_ENCRYPTION_KEY: z.hex().length(64),
});

function readAppleConfig(environment: Environment): AppleIdentityConfig | undefined {
  if (!hasVariableWithPrefix(environment, 'APPLE_')) return undefined;
  const variables = parseEnvironment(appleVariablesSchema, environment);
  return {
    baseUrl: APPLE_ISSUER,
    bundleId: variables.APPLE_BUNDLE_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: variables.APPLE_SIGN_IN_KEY_FILE,
    tokenEncryptionKey: Buffer.from(variables.APPLE_TOKEN_ENCRYPTION_KEY, 'hex'),
  };
}

function readGoogleConfig(environment: Environment): GoogleIdentityConfig | undefined {
  const webClientId = environment.GOOGLE_WEB_CLIENT_ID;
  if (!webClientId) return undefined;
  return { jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs', webClientId };
}

export function readIdentityConfig(environment: Environment): IdentityConfig {
  const config = { apple: readAppleConfig(environment), google: readGoogleConfig(environment) };
  if (!config.apple && !config.google) {
    throw new ConfigurationError(
      'No platform is configured: set APPLE_BUNDLE_ID for iOS, GOOGLE_WEB_CLIENT_ID for Android, or both.',
    );
  }
  return config;
}
