import AsyncStorage from '@react-native-async-storage/async-storage';
import { refreshProfile } from '@/src/lib/queries/profile';
import { buildDraft, buildRecord, USER_ID } from '../../support/builders';
import {
  createErrorResponse,
  FakeResponse,
  hangRequest,
  throwNetworkError,
} from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import type { TestContext } from '../../support/testContext';
import {
  buildQueuedDraft,
  createDeferred,
  createUploadContext,
  launchSession,
} from '../../support/uploadContext';

/** Returns every storage key and file path on the phone. */
async function listStoredData({ services }: TestContext) {
  return [
    ...(await AsyncStorage.getAllKeys()),
    ...services.photoStorage.paths,
    ...services.photoCache.paths,
  ];
}

test('sign-out leaves only the drafts', async () => {
  const draft = buildDraft();
  const context = await createUploadContext({ drafts: [draft], records: [buildRecord()] });
  const session = await launchSession(context);

  await session.signOut();

  expect(await listStoredData(context)).toEqual([
    `handlens/v1/${USER_ID}/drafts/${draft.id}`,
    draft.photos[0].draftPath,
  ]);
});

test('a sign-out while an accepted draft is being cached leaves no record or cached image', async () => {
  const draft = buildQueuedDraft();
  const context = await createUploadContext({ drafts: [draft] });
  const { photoStorage } = context.services;
  const copy = createDeferred();
  photoStorage.copyPhoto.mockImplementation((_uri, path) =>
    copy.promise.then(() => void photoStorage.paths.add(path)),
  );
  const session = await launchSession(context);

  const signOut = session.signOut();
  await jest.advanceTimersByTimeAsync(0);
  copy.resolve();
  await signOut;
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await listStoredData(context)).toEqual([
    `handlens/v1/${USER_ID}/drafts/${draft.id}`,
    draft.photos[0].draftPath,
  ]);
});

test('a sign-out that was interrupted is finished at the next launch', async () => {
  const context = await createUploadContext({ records: [buildRecord()] });
  await launchSession(context);
  await context.services.tokenStorage.deleteToken();

  await launchSession(context);

  expect(await listStoredData(context)).toEqual([]);
});

test('nothing can be written for an account after its deletion', async () => {
  const context = await createUploadContext({ drafts: [buildDraft()], records: [buildRecord()] });
  const session = await launchSession(context);

  await session.sessionStore.deleteAccount(session);
  await Promise.allSettled([
    session.draftStore.saveDraft(buildDraft()),
    session.draftStore.storePhoto('draft-1', 'photo-1', 'file:///picked.jpg'),
    session.fieldbookStore.saveRecords([buildRecord()], 0),
    session.requestIdStore.reserveRequestId('record-1', 'run/1'),
    session.imageCache.storeThumbnail('a.jpg'),
    refreshProfile(session),
  ]);

  expect(await listStoredData(context)).toEqual([]);
});

test('deletion erases the drafts although a 401 to another request arrives first', async () => {
  const context = await createUploadContext({ drafts: [buildDraft()] });
  const session = await launchSession(context);
  const response = createDeferred<object>();
  context.api.setHandler('DELETE /account', () => response.promise);
  context.api.setHandler('GET /investigations/versions', () =>
    createErrorResponse(401, 'unauthorized'),
  );

  const deletion = session.sessionStore.deleteAccount(session);
  await session.syncRecords();
  await jest.advanceTimersByTimeAsync(0);
  response.resolve({ requiresManualRevocation: false });
  await deletion;

  expect(session.sessionStore.state.getState().signOutReason).toBe('deleted');
  expect(await listStoredData(context)).toEqual([]);
});

describe('account_deleted erases the drafts and photos', () => {
  const respondDeleted = () => createErrorResponse(401, 'account_deleted');

  async function launchWithData() {
    const context = await createUploadContext({ drafts: [buildDraft()], records: [buildRecord()] });
    return { context, session: await launchSession(context) };
  }

  test('after a deletion on another phone', async () => {
    const { context, session } = await launchWithData();
    context.api.setHandler('GET /investigations/versions', respondDeleted);

    await session.syncRecords();
    await jest.advanceTimersByTimeAsync(0);

    expect(await listStoredData(context)).toEqual([]);
  });

  test('after a deletion whose response was lost', async () => {
    const { context, session } = await launchWithData();
    context.api.setHandler('DELETE /account', throwNetworkError);
    context.api.setHandler('GET /account', respondDeleted);

    await Promise.allSettled([session.sessionStore.deleteAccount(session)]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listStoredData(context)).toEqual([]);
  });

  test('when it answers the sign-out request', async () => {
    const { context, session } = await launchWithData();
    context.api.setHandler('DELETE /auth/session', respondDeleted);

    await session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(await listStoredData(context)).toEqual([]);
  });

  test('when Apple’s revocation precedes every response', async () => {
    const { context } = await launchWithData();
    context.services.isSignInRevoked.mockResolvedValue(true);
    context.api.setHandler('GET .*', hangRequest);
    context.api.setHandler('DELETE /auth/session', respondDeleted);

    await launchSession(context);

    expect(await listStoredData(context)).toEqual([]);
  });

  test('on reconnection after Apple’s revocation at an offline launch', async () => {
    const { context } = await launchWithData();
    context.services.isSignInRevoked.mockResolvedValue(true);
    context.api.setHandler('DELETE /auth/session', respondDeleted);
    context.setOnline(false);
    await launchSession(context);

    context.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listStoredData(context)).toEqual([]);
  });
});

test('a revocation at an offline launch leaves only the drafts', async () => {
  const draft = buildDraft();
  const context = await createUploadContext({ drafts: [draft], isOnline: false });
  context.services.isSignInRevoked.mockResolvedValue(true);

  await launchSession(context);

  expect(await listStoredData(context)).toEqual([
    `handlens/v1/${USER_ID}/drafts/${draft.id}`,
    draft.photos[0].draftPath,
  ]);
});

test.each([
  ['accepted', new FakeResponse(204)],
  ['rejected', createErrorResponse(401, 'unauthorized')],
])('a sign-out request that was %s is not repeated on reconnection', async (_name, response) => {
  const context = await createUploadContext();
  context.api.setHandler('DELETE /auth/session', () => response);
  await (await launchSession(context)).signOut();
  await jest.advanceTimersByTimeAsync(0);

  context.setOnline(false);
  context.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(context.api.listRequests('DELETE /auth/session')).toHaveLength(1);
});

test('a 401 pauses the queue, and signing in again resumes it', async () => {
  const context = await createUploadContext({ drafts: [buildQueuedDraft()] });
  context.api.interceptRouteOnce(UPLOAD_ROUTES.submit, () =>
    createErrorResponse(401, 'unauthorized'),
  );
  const { signIn } = await launchSession(context);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(context.serverData.records).toHaveLength(0);

  await signIn();

  expect(context.serverData.records).toHaveLength(1);
});

test('a captive portal’s 401 does not end the session', async () => {
  const context = await createUploadContext();
  context.api.setHandler('GET /account', () => new FakeResponse(401, '<html>Log in</html>'));

  const { sessionStore } = await launchSession(context);

  expect(sessionStore.state.getState().account?.userId).toBe(USER_ID);
});

test('a late 401 to the sign-out request does not end the next session', async () => {
  const context = await createUploadContext();
  const response = createDeferred<FakeResponse>();
  context.api.setHandler('DELETE /auth/session', () => response.promise);
  const { sessionStore, signOut, signIn } = await launchSession(context);
  await signOut();
  await signIn();

  response.resolve(createErrorResponse(401, 'unauthorized'));
  await jest.advanceTimersByTimeAsync(0);

  expect(sessionStore.state.getState().account?.userId).toBe(USER_ID);
});
