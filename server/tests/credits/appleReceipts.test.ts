import express from 'express';
import { UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { startMockHttpServer } from '../support/mockHttpServer.js';
import { startTestServer } from '../support/testServer.js';
import { getProfile, signInUser } from '../support/users.js';
import { generateCertificateChain } from './support/appleCertificates.js';
import {
  appStoreConfig,
  buildTransaction,
  deliverNotification,
  sendTransaction,
  trustedChain,
} from './support/appStore.js';
import { getLedger, getStatusAndCode, sendReceipt } from './support/store.js';

const server = await startTestServer({
  purchaseVerifier: createStoreVerifier({ apple: appStoreConfig }),
});
/** The DER encoding of an OCSPResponse whose responseStatus is tryLater (RFC 6960). */
const TRY_LATER_RESPONSE = Buffer.from('30030a0103', 'hex');
const ocspUrl = await startMockHttpServer(
  express()
    .post('/down', (_request, response) => response.sendStatus(503))
    .post('/try-later', (_request, response) =>
      response.type('application/ocsp-response').send(TRY_LATER_RESPONSE),
    ),
);

function buyPack(user, fields = {}) {
  return sendTransaction(user, buildTransaction(user, fields));
}

test.each([
  ['a production transaction', {}, 10],
  ['a sandbox transaction', { environment: 'Sandbox' }, 10],
  ['a quantity above 1', { quantity: 4 }, 40],
  ['a signed productId that differs from packId', { productId: 'credits_3' }, 3],
])('%s is credited as signed', async (_description, fields, creditsAdded) => {
  const { body } = await buyPack(await signInUser(server), fields);

  expect(body).toEqual({ creditsAdded, creditBalance: creditsAdded });
});

test('an upper-case appAccountToken matches the profile ID', async () => {
  const user = await signInUser(server);

  expect((await buyPack(user, { appAccountToken: user.id.toUpperCase() })).status).toBe(200);
});

test.each([
  ['of another app', { bundleId: 'com.example.other' }, 'invalid_receipt'],
  ['from the Xcode environment', { environment: 'Xcode' }, 'invalid_receipt'],
  ['from the LocalTesting environment', { environment: 'LocalTesting' }, 'invalid_receipt'],
  ['of a subscription', { type: 'Auto-Renewable Subscription' }, 'invalid_receipt'],
  ['without an appAccountToken', { appAccountToken: undefined }, 'invalid_receipt'],
  ['with a quantity of 0', { quantity: 0 }, 'invalid_receipt'],
  ['of an unknown product', { productId: 'credits_1000' }, 'unknown_product'],
  ['with a revocationDate', { revocationDate: 1_700_000_000_000 }, 'purchase_refunded'],
])('a transaction %s is rejected', async (_description, fields, expectedCode) => {
  const user = await signInUser(server);

  expect(getStatusAndCode(await buyPack(user, fields))).toEqual([422, expectedCode]);
  expect(await getLedger(user)).toEqual([]);
});

test('a transaction signed under an untrusted root is rejected', async () => {
  const user = await signInUser(server);

  const response = await sendTransaction(user, buildTransaction(user), generateCertificateChain());

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test('a transaction that was changed after signing is rejected', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);
  const segments = (await trustedChain.signPayload(transaction)).split('.');
  segments[1] = Buffer.from(JSON.stringify({ ...transaction, quantity: 9 })).toString('base64url');

  const response = await sendReceipt(user, { receipt: segments.join('.') });

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test('an unsigned transaction is rejected', async () => {
  const user = await signInUser(server);
  const receipt = new UnsecuredJWT(buildTransaction(user)).encode();

  expect(getStatusAndCode(await sendReceipt(user, { receipt }))).toEqual([422, 'invalid_receipt']);
});

test('a receipt that is not a JWS is rejected', async () => {
  const response = await sendReceipt(await signInUser(server), { receipt: 'not a JWS' });

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test("another account's transaction gets 403 and stays valid for its buyer", async () => {
  const buyer = await signInUser(server);
  const transaction = buildTransaction(buyer);

  const response = await sendTransaction(await signInUser(server), transaction);

  expect(getStatusAndCode(response)).toEqual([403, 'account_mismatch']);
  expect((await sendTransaction(buyer, transaction)).status).toBe(200);
});

test("a deleted account's transaction is not credited to the same person's new account", async () => {
  const deletedUser = await signInUser(server, { name: 'returning' });
  const transaction = buildTransaction(deletedUser);
  await sendTransaction(deletedUser, transaction);
  await deletedUser.api.delete('/account').expect(200);
  const newUser = await signInUser(server, { name: 'returning' });

  const response = await sendTransaction(newUser, transaction);

  expect(getStatusAndCode(response)).toEqual([403, 'account_mismatch']);
});

test.each([
  ['/down', 'status RETRYABLE_VERIFICATION_FAILURE'],
  ['/try-later', 'an unsigned response, such as tryLater'],
])('the OCSP responder %s gives 503 with its reason', async (path, expectedReason) => {
  const chain = generateCertificateChain(ocspUrl + path);
  server.dependencies.purchaseVerifier = createStoreVerifier({
    apple: {
      ...appStoreConfig,
      rootCertificates: [chain.rootCertificate],
      enableOnlineChecks: true,
    },
  });
  const user = await signInUser(server);

  const response = await sendTransaction(user, buildTransaction(user), chain);

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'store_unavailable', message: expect.stringContaining(expectedReason) },
  });
});

test('an Android receipt gives 503 while Google Play is not configured', async () => {
  const response = await sendReceipt(await signInUser(server), { platform: 'android' });

  expect(getStatusAndCode(response)).toEqual([503, 'store_unavailable']);
});

test('one sandbox purchase of each pack is credited', async () => {
  const user = await signInUser(server);

  for (const productId of ['credits_3', 'credits_10', 'credits_30'])
    await buyPack(user, { environment: 'Sandbox', productId });

  expect((await getProfile(user)).creditBalance).toBe(43);
});

test('sandbox purchases sent at once stop at 200 credits', async () => {
  const user = await signInUser(server);

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => buyPack(user, { environment: 'Sandbox', quantity: 6 })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 422, 422]);
});

test('a refund does not reset the sandbox limit', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user, { environment: 'Sandbox', quantity: 20 });
  await sendTransaction(user, transaction);
  await deliverNotification(server, 'REFUND', transaction);

  const response = await buyPack(user, { environment: 'Sandbox' });

  expect(getStatusAndCode(response)).toEqual([422, 'sandbox_limit']);
});

test('a repeat of the transaction that reached the sandbox limit gets 409', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user, { environment: 'Sandbox', quantity: 20 });
  await sendTransaction(user, transaction);

  expect(getStatusAndCode(await sendTransaction(user, transaction))).toEqual([
    409,
    'duplicate_purchase',
  ]);
});

test.each([
  ['Production', 'Sandbox'],
  ['Sandbox', 'Production'],
])('200 %s credits do not block a %s purchase', async (firstEnvironment, secondEnvironment) => {
  const user = await signInUser(server);
  await buyPack(user, { environment: firstEnvironment, quantity: 20 });

  const { body } = await buyPack(user, { environment: secondEnvironment });

  expect(body).toEqual({ creditsAdded: 10, creditBalance: 210 });
});
