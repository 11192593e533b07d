import { expect, test } from 'vitest';
import { createStoreVerifier } from '../../src/credits/stores/storeVerifier.js';
import { waitForEmptyJobQueue } from '../support/serverState.js';
import { startTestServer } from '../support/testServer.js';
import { signInUser } from '../support/users.js';
import { generateCertificateChain } from './support/appleCertificates.js';
import {
  appStoreConfig,
  buildNotification,
  buildTransaction,
  deliverNotification,
  sendNotification,
  sendTransaction,
} from './support/appStore.js';
import { getLedger, getStatusAndCode } from './support/store.js';

const server = await startTestServer({
  purchaseVerifier: createStoreVerifier({ apple: appStoreConfig }),
});
const untrustedChain = generateCertificateChain();

test.each(['Production', 'Sandbox'])(
  'ONE_TIME_CHARGE credits a %s purchase whose app was killed before verification',
  async (environment) => {
    const user = await signInUser(server);

    await deliverNotification(server, 'ONE_TIME_CHARGE', buildTransaction(user, { environment }));

    expect(await getLedger(user)).toEqual([['purchase', 10]]);
  },
);

test('a receipt that follows its ONE_TIME_CHARGE gets 409 with the credits added', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);
  await deliverNotification(server, 'ONE_TIME_CHARGE', transaction);

  const response = await sendTransaction(user, transaction);

  expect(response).toMatchObject({ status: 409, body: { creditsAdded: 10, creditBalance: 10 } });
});

test('a receipt and two copies of its ONE_TIME_CHARGE sent at once credit once', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user);

  await Promise.all([
    sendTransaction(user, transaction),
    deliverNotification(server, 'ONE_TIME_CHARGE', transaction),
    deliverNotification(server, 'ONE_TIME_CHARGE', transaction),
  ]);

  expect(await getLedger(user)).toEqual([['purchase', 10]]);
});

test('ONE_TIME_CHARGE above the sandbox limit is acknowledged and not credited', async () => {
  const user = await signInUser(server);
  const transaction = buildTransaction(user, { environment: 'Sandbox', quantity: 21 });

  await deliverNotification(server, 'ONE_TIME_CHARGE', transaction);

  expect(await getLedger(user)).toEqual([]);
});

test.each(['TEST', 'CONSUMPTION_REQUEST', 'REFUND_DECLINED', 'FUTURE_TYPE'])(
  '%s is acknowledged and changes nothing',
  async (notificationType) => {
    const user = await signInUser(server);

    await deliverNotification(server, notificationType, buildTransaction(user));

    expect(await getLedger(user)).toEqual([]);
  },
);

test.each(['ONE_TIME_CHARGE', 'REFUND', 'REFUND_REVERSED'])(
  '%s for a deleted account is acknowledged and stores nothing',
  async (notificationType) => {
    const user = await signInUser(server);
    const transaction = buildTransaction(user);
    await sendTransaction(user, transaction);
    await user.api.delete('/account').expect(200);
    await waitForEmptyJobQueue(server);

    await deliverNotification(server, notificationType, transaction);

    const { rows } = await server.pool.query('SELECT id FROM store_transactions WHERE id LIKE $1', [
      `%${transaction.transactionId}`,
    ]);
    expect(rows).toEqual([]);
  },
);

test('a notification signed under an untrusted root is rejected', async () => {
  const notification = await buildNotification(
    'REFUND',
    buildTransaction(await signInUser(server)),
  );

  const response = await sendNotification(server, notification, untrustedChain);

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test('a trusted notification that carries an untrusted transaction is rejected', async () => {
  const transaction = buildTransaction(await signInUser(server));
  const notification = await buildNotification('ONE_TIME_CHARGE', transaction);
  notification.data.signedTransactionInfo = await untrustedChain.signPayload(transaction);

  const response = await sendNotification(server, notification);

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});

test.each([
  ["another app's bundleId", { bundleId: 'com.example.other' }],
  ["another app's appAppleId", { appAppleId: 42 }],
  ['no transaction', { signedTransactionInfo: undefined }],
])('a notification with %s is rejected', async (_description, fields) => {
  const notification = await buildNotification(
    'REFUND',
    buildTransaction(await signInUser(server)),
  );
  Object.assign(notification.data, fields);

  const response = await sendNotification(server, notification);

  expect(getStatusAndCode(response)).toEqual([422, 'invalid_receipt']);
});
