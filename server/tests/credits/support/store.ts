import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../support/users.js';

export function sendReceipt(user: TestUser, fields = {}) {
  return user.api
    .post('/store/verify')
    .send({ platform: 'ios', packId: 'credits_10', receipt: randomUUID(), ...fields });
}

/** Returns the history as [reason, delta] pairs, oldest first. */
export async function getLedger(user: TestUser) {
  const { body } = await user.api.get('/store/history').expect(200);
  return body.map(({ reason, delta }) => [reason, delta]).reverse();
}

export function getStatusAndCode(response) {
  return [response.status, response.body.code];
}
