import { randomInt, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect } from 'vitest';
import type { TestServer } from '../../support/testServer.js';
import type { TestUser } from '../../support/users.js';
import { generateCertificateChain } from './appleCertificates.js';
import { sendReceipt } from './store.js';

export const trustedChain = generateCertificateChain();

export const appStoreConfig = {
  bundleId: 'app.handlens.mobile',
  appAppleId: 1234567890,
  rootCertificates: [trustedChain.rootCertificate],
  enableOnlineChecks: false,
};

/** Builds the payload of a production purchase of 10 credits. */
export function buildTransaction(user: TestUser, fields = {}) {
  return {
    transactionId: String(randomInt(1e14, 2e14)),
    bundleId: appStoreConfig.bundleId,
    environment: 'Production',
    type: 'Consumable',
    productId: 'credits_10',
    quantity: 1,
    appAccountToken: user.id,
    signedDate: Date.now(),
    ...fields,
  };
}

export async function sendTransaction(user: TestUser, transaction, chain = trustedChain) {
  return sendReceipt(user, { platform: 'ios', receipt: await chain.signPayload(transaction) });
}

/** A higher `sequenceNumber` gives a later signedDate. */
export async function buildNotification(notificationType: string, transaction, sequenceNumber = 1) {
  const signedDate = transaction.signedDate + sequenceNumber;
  const revocation = notificationType === 'REFUND' && { revocationDate: signedDate };
  return {
    notificationType,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate,
    data: {
      bundleId: transaction.bundleId,
      environment: transaction.environment,
      appAppleId: transaction.environment === 'Production' ? appStoreConfig.appAppleId : undefined,
      signedTransactionInfo: await trustedChain.signPayload({ ...transaction, ...revocation }),
    },
  };
}

export async function sendNotification(server: TestServer, notification, chain = trustedChain) {
  const signedPayload = await chain.signPayload(notification);
  return supertest(server.url).post('/store/notifications/apple').send({ signedPayload });
}

/** Builds and sends a notification, and expects the server to acknowledge it. */
export async function deliverNotification(
  server: TestServer,
  notificationType: string,
  transaction,
  sequenceNumber = 1,
) {
  const notification = await buildNotification(notificationType, transaction, sequenceNumber);
  expect((await sendNotification(server, notification)).status).toBe(204);
}
