import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import express from 'express';
import { beforeEach } from 'vitest';
import { startMockHttpServer } from '../../support/mockHttpServer.js';
import type { TestUser } from '../../support/users.js';
import { sendReceipt } from './store.js';

const PACKAGE_NAME = 'app.handlens.mobile';
const ACCESS_TOKEN = 'mock-access-token';
const VOIDED_PAGE_SIZE = 2;

export function sendPurchaseToken(user: TestUser, token: string, packId = 'credits_10') {
  return sendReceipt(user, { platform: 'android', packId, receipt: token });
}

function sendError(response, status: number, reason = status < 500 ? 'invalid' : 'backendError') {
  const message = `Mock error ${status}.`;
  const errors = [{ message, domain: 'androidpublisher', reason }];
  response.status(status).json({ error: { code: status, message, errors } });
}

function injectFailure(state, operationName: string) {
  return (_request, response, next) => {
    const failure = state.nextFailures.get(operationName);
    state.nextFailures.delete(operationName);
    if (failure === 'disconnect') response.destroy();
    else if (failure === 'html') response.send('<html>Maintenance</html>');
    else if (failure === 'applicationNotFound') sendError(response, 404, failure);
    else if (failure) sendError(response, failure);
    else next();
  };
}

function createPurchasesRouter(state) {
  const productPath = '/products/:productId/tokens/:token';

  function findPurchase(request, response, next) {
    const { productId, token } = request.params;
    const purchase = state.purchases.get(token);
    // Any token is found under credits_10, so that its body can name another productId.
    if (!purchase || !['credits_10', purchase.productId].includes(productId)) {
      return sendError(response, 400);
    }
    response.locals.purchase = purchase;
    next();
  }

  return express
    .Router()
    .use((request, response, next) => {
      if (request.headers.authorization === `Bearer ${ACCESS_TOKEN}`) next();
      else sendError(response, 401);
    })
    .get(productPath, injectFailure(state, 'get'), findPurchase, (_request, response) => {
      response.json(response.locals.purchase);
    })
    .post(
      `${productPath}\\:consume`,
      injectFailure(state, 'consume'),
      findPurchase,
      (_request, response) => {
        if (response.locals.purchase.consumptionState === 1) return sendError(response, 400);
        response.locals.purchase.consumptionState = 1;
        response.status(204).end();
      },
    )
    .get('/voidedpurchases', injectFailure(state, 'listVoided'), (request, response) => {
      const startIndex = Number(request.query.token ?? 0);
      const endIndex = startIndex + VOIDED_PAGE_SIZE;
      const page = state.voidedPurchases.slice(startIndex, endIndex);
      const hasNextPage = endIndex < state.voidedPurchases.length;
      response.json({
        voidedPurchases: page.length > 0 ? page : undefined,
        tokenPagination: hasNextPage ? { nextPageToken: String(endIndex) } : undefined,
      });
    });
}

/** Starts a mock of Google's token endpoint and Play Developer API, emptied before each test. */
export async function startGooglePlayMock() {
  const createState = () => ({
    purchases: new Map(),
    voidedPurchases: [],
    nextFailures: new Map(),
  });
  const state = createState();
  beforeEach(() => {
    Object.assign(state, createState());
  });

  const baseUrl = await startMockHttpServer(
    express()
      .post('/token', injectFailure(state, 'token'), (_request, response) => {
        // A token this close to expiry is never reused, so every API call reaches this endpoint.
        response.json({ access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 1 });
      })
      .use(
        `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`,
        createPurchasesRouter(state),
      )
      .use((_request, response) => sendError(response, 400)),
  );
  // A service account's client has a fixed token URL; its base class takes one as an option.
  const authClient = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${baseUrl}/token` } });
  authClient.setCredentials({ refresh_token: 'mock-refresh-token' });

  return {
    config: { baseUrl, packageName: PACKAGE_NAME, authClient },
    /** Registers a paid purchase of credits_10 and returns its token. */
    addPurchase(user: TestUser, fields = {}) {
      const token = `mock.AO-J1O_${randomUUID()}`;
      state.purchases.set(token, {
        purchaseState: 0,
        consumptionState: 0,
        obfuscatedExternalAccountId: user.id,
        ...fields,
      });
      return token;
    },
    getPurchase: (token: string) => state.purchases.get(token),
    voidPurchase(purchaseToken: string) {
      state.voidedPurchases.push({ purchaseToken, voidedTimeMillis: String(Date.now()) });
    },
    failNextRequest(
      operationName: 'token' | 'get' | 'consume' | 'listVoided',
      failure: number | 'disconnect' | 'html' | 'applicationNotFound',
    ) {
      state.nextFailures.set(operationName, failure);
    },
  };
}
