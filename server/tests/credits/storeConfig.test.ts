import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readStoreConfig } from '../../src/credits/stores/storeConfig.js';
import { generateCertificateChain } from './support/appleCertificates.js';

const directory = mkdtempSync(path.join(tmpdir(), 'handlens-store-config-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeFixture(fileName: string, content: string | Buffer) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

const { rootCertificate } = generateCertificateChain();
const derPath = writeFixture('root.cer', rootCertificate);
const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

const appleVariables = {
  APPLE_BUNDLE_ID: 'app.handlens.mobile',
  APPLE_APP_ID: '1234567890',
  APPLE_ROOT_CERTIFICATE_FILES: derPath,
};
const googleVariables = {
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_PLAY_PACKAGE_NAME: 'app.handlens.mobile',
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeFixture(
    'account.json',
    JSON.stringify({ client_email: 'store@example.com', private_key: privateKey }),
  ),
};
const allVariables = { ...appleVariables, ...googleVariables };

test('the Apple variables configure only the App Store, with online checks', () => {
  expect(readStoreConfig(appleVariables)).toEqual({
    apple: {
      bundleId: 'app.handlens.mobile',
      appAppleId: 1234567890,
      rootCertificates: [rootCertificate],
      enableOnlineChecks: true,
    },
  });
});

test('the Google variables configure only Google Play, with the service account', () => {
  expect(readStoreConfig(googleVariables)).toMatchObject({
    apple: undefined,
    google: {
      packageName: 'app.handlens.mobile',
      authClient: {
        email: 'store@example.com',
        key: privateKey,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
      },
    },
  });
});

test('root certificates are read from a list of DER and PEM files', () => {
  const pemPath = writeFixture('root.pem', new X509Certificate(rootCertificate).toString());
  const variables = { ...appleVariables, APPLE_ROOT_CERTIFICATE_FILES: `${derPath}, ${pemPath}` };

  const { apple } = readStoreConfig(variables);

  expect(apple.rootCertificates).toEqual([rootCertificate, rootCertificate]);
});

test.each(Object.keys(allVariables))('a missing %s is named', (name) => {
  expect(() => readStoreConfig({ ...allVariables, [name]: '' })).toThrow(`${name} is not set.`);
});

test.each([
  ['APPLE_APP_ID', 'the bundle ID', 'app.handlens.mobile'],
  ['APPLE_ROOT_CERTIFICATE_FILES', 'a missing file', path.join(directory, 'missing.cer')],
  ['APPLE_ROOT_CERTIFICATE_FILES', 'an HTML file', writeFixture('page.cer', '<html></html>')],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'a missing file', path.join(directory, 'missing.json')],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_FILE', 'an OAuth client', writeFixture('web.json', '{"web":{}}')],
])('%s set to %s is named as invalid', (name, _description, value) => {
  expect(() => readStoreConfig({ ...allVariables, [name]: value })).toThrow(`${name} is invalid`);
});
