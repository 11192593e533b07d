import { queueSave } from '@/src/lib/drafts/draftTransitions';
import { buildAgreement } from '@/src/lib/queries/profile';
import { buildDraft } from '../../support/builders';
import { createErrorResponse, throwNetworkError } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import {
  buildQueuedStops,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

const WITHDRAWAL = { hasAiConsent: false } as const;

/** Agrees without a connection, with `stopCount` Quick Scans queued. */
async function agreeOffline(stopCount = 1) {
  const context = await createUploadContext({
    isOnline: false,
    profile: { hasAiConsent: false, quickScansRemaining: 8 },
    drafts: buildQueuedStops(stopCount),
  });
  const session = await launchSession(context);
  await session.consentQueue.queueDecision(buildAgreement(context.serverData.profile));
  return { context, session };
}

async function reconnect({ setOnline, serverData }) {
  setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);
  return serverData.records.map(({ status }) => status);
}

test('an offline withdrawal replaces the offline agreement', async () => {
  const { context, session } = await agreeOffline();

  await session.consentQueue.queueDecision(WITHDRAWAL);

  expect(await reconnect(context)).toEqual(['draft']);
});

test('a later withdrawal on another phone outranks an offline agreement', async () => {
  const { context } = await agreeOffline();

  context.serverData.profile.consentVersion = 1;

  expect(await reconnect(context)).toEqual(['draft']);
});

test('an offline agreement does not cover a new provider', async () => {
  const { context } = await agreeOffline();

  context.serverData.profile.modelProviderName = 'Another Provider';

  expect(await reconnect(context)).toEqual(['draft']);
});

test('an offline agreement survives a sign-out', async () => {
  const { context, session } = await agreeOffline(8);
  await session.signOut();
  context.setOnline(true);

  await session.signIn();

  expect(await reconnect(context)).toEqual(Array(8).fill('complete'));
});

test('an offline withdrawal survives a restart, and is the first write', async () => {
  const context = await createUploadContext({ isOnline: false, drafts: buildQueuedStops(1) });
  await (await launchSession(context)).consentQueue.queueDecision(WITHDRAWAL);
  await launchSession(context);

  await reconnect(context);

  expect(context.api.listRequests('(?!GET).*')[0]).toMatchObject({
    route: 'PATCH /account',
    body: WITHDRAWAL,
  });
});

test('a withdrawal during an upload blocks the submit until it has been sent', async () => {
  const context = await createUploadContext({ drafts: buildQueuedStops(1) });
  const upload = createDeferred();
  context.api.interceptRouteOnce('POST /investigations/:id/images', (commitRequest) =>
    upload.promise.then(commitRequest),
  );
  context.api.setHandler('PATCH /account', throwNetworkError);
  const { consentQueue } = await launchSession(context);

  await consentQueue.queueDecision(WITHDRAWAL);
  upload.resolve();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(context.api.listRequests(UPLOAD_ROUTES.submit)).toEqual([]);
});

test('a withdrawal made while the agreement is in flight precedes the submit', async () => {
  const { context, session } = await agreeOffline();
  const agreement = createDeferred();
  context.api.interceptRouteOnce('PATCH /account', (commitRequest) =>
    agreement.promise.then(commitRequest),
  );
  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(10);

  await session.consentQueue.queueDecision(WITHDRAWAL);
  agreement.resolve();

  expect(await reconnect(context)).toEqual(['draft']);
});

test('a failing consent request does not block Save only', async () => {
  const { context, session } = await agreeOffline(0);
  await session.draftStore.saveDraft(queueSave(buildDraft({ photoCount: 0 })));

  context.api.setHandler('PATCH /account', () => createErrorResponse(500, 'internal_error'));

  expect(await reconnect(context)).toEqual(['draft']);
});

test('a queued run is saved when its agreement gets a non-retryable error', async () => {
  const { context } = await agreeOffline();

  context.api.setHandler('PATCH /account', () => createErrorResponse(400, 'invalid_request'));

  expect(await reconnect(context)).toEqual(['draft']);
});

test('a withdrawal that gets a non-retryable error stays queued', async () => {
  const { context, session } = await agreeOffline(0);
  await session.consentQueue.queueDecision(WITHDRAWAL);
  context.api.setHandler('PATCH /account', () => createErrorResponse(400, 'invalid_request'));

  await reconnect(context);

  expect(session.consentQueue.state.getState().pendingDecision).toEqual(WITHDRAWAL);
});
