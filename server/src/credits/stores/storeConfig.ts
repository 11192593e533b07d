import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { hasVariableWithPrefix, parseEnvironment, type Environment } from '../../config.js';

export const GOOGLE_REQUEST_TIMEOUT_MS = 10_000;

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether each certificate's revocation status is requested from its OCSP responder. */
  enableOnlineChecks: boolean;
}

export interface GooglePlayConfig {
  baseUrl: string;
  packageName: string;
  authClient: InstanceType<typeof auth.OAuth2>;
}

export interface StoreConfig {
  apple?: AppStoreConfig;
  google?: GooglePlayConfig;
}

const certificateFilesSchema = z.string().transform((filePaths, context) => {
  try {
    return filePaths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw);
  } catch (error) {
    context.addIssue(`expected comma-separated paths of X.509 certificates: ${String(error)}`);
    return z.NEVER;
  }
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const serviceAccountFileSchema = z.string().transform((filePath, context) => {
  try {
    const account = serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
    return { email: account.client_email, privateKey: createPrivateKey(account.private_key) };
  } catch (error) {
    context.addIssue(`expected the path of a service account's JSON key: ${String(error)}`);
    return z.NEVER;
  }
});

const appleVariablesSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATE_FILES: certificateFilesSchema,
});

const googleVariablesSchema = z.object({
  // Required here too, because nobody can buy on a platform that has no sign-in.
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
});

function readAppStoreConfig(environment: Environment): AppStoreConfig | undefined {
  if (!hasVariableWithPrefix(environment, 'APPLE_')) return undefined;
  const variables = parseEnvironment(appleVariablesSchema, environment);
  return {
    bundleId: variables.APPLE_BUNDLE_ID,
    appAppleId: variables.APPLE_APP_ID,
    rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
    enableOnlineChecks: true,
  };
}

function readGooglePlayConfig(environment: Environment): GooglePlayConfig | undefined {
  if (!environment.GOOGLE_WEB_CLIENT_ID && !hasVariableWithPrefix(environment, 'GOOGLE_PLAY_')) {
    return undefined;
  }
  const variables = parseEnvironment(googleVariablesSchema, environment);
  const { email, privateKey } = variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE;
  return {
    baseUrl: 'https://androidpublisher.googleapis.com',
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    authClient: new auth.JWT({
      email,
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: { timeout: GOOGLE_REQUEST_TIMEOUT_MS },
    }),
  };
}

/** Every platform that has sign-in needs its store; readIdentityConfig requires at least one. */
export function readStoreConfig(environment: Environment): StoreConfig {
  return { apple: readAppStoreConfig(environment), google: readGooglePlayConfig(environment) };
}
