import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import type { Draft } from '@/src/lib/drafts/draft';
import { buildDraft } from '../../support/builders';
import { hangRequest, throwNetworkError } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import { buildQueuedDraft, createDeferred, createUploadContext } from '../../support/uploadContext';
import { setAppState } from '../../support/flows';
import { advanceTime, enterText, launchApp, pressButton } from '../../support/renderApp';
import { simulateFullDisk } from '../../support/storageFaults';

async function openDraft(draft: Draft, options: Parameters<typeof createUploadContext>[0] = {}) {
  const context = await createUploadContext({ ...options, drafts: [draft] });
  await launchApp(context, `/investigation/${draft.id}`);
  return context;
}

async function renameDraft(title: string) {
  await pressButton(/Edit title/);
  await enterText('Title', title);
  await pressButton('Save');
}

test('a draft says that it is on this phone only', async () => {
  await openDraft(buildDraft());

  expect(screen.getByText(/^On this phone only/)).toBeOnTheScreen();
});

test('a queued draft that is renamed offline is sent with the new title', async () => {
  const { serverData, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });
  await renameDraft('Stop 7');

  act(() => setOnline(true));
  await advanceTime(0);

  expect(serverData.records).toMatchObject([{ title: 'Stop 7' }]);
});

test('a title that is typed while the upload finishes renames the record', async () => {
  const { api, serverData, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });
  api.setHandler('PATCH /investigations/:id', ({ body }) => ({
    ...serverData.records[0],
    ...body,
    version: 3,
  }));
  await pressButton(/Edit title/);
  await enterText('Title', 'Stop 7');
  act(() => setOnline(true));
  await screen.findByText('Best fit');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Stop 7. Edit title' })).toBeOnTheScreen();
});

test('a rename on a full disk says so and keeps what was typed', async () => {
  await openDraft(buildDraft());
  simulateFullDisk();

  await renameDraft('Stop 7');

  expect(screen.getByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stop 7');
});

test('a draft that is removed from the queue is not sent when the signal returns', async () => {
  const { api, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });

  await pressButton('Remove from queue');
  act(() => setOnline(true));
  await advanceTime(0);

  expect(screen.getByText('Not analysed yet')).toBeOnTheScreen();
  expect(api.listRequests(UPLOAD_ROUTES.create)).toEqual([]);
});

test('a draft is deleted offline with its photos, after a confirmation', async () => {
  const { services } = await openDraft(buildDraft(), { isOnline: false });
  await pressButton('More actions');
  await pressButton('Delete draft');
  expect(services.photoStorage.paths.size).toBe(1);

  await pressButton('Delete');

  expect(services.photoStorage.paths.size).toBe(0);
});

test('a draft can be edited while its upload hangs', async () => {
  const { api, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });
  api.interceptRoute(UPLOAD_ROUTES.upload, hangRequest);

  act(() => setOnline(true));
  await advanceTime(0);

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit draft' })).toBeEnabled();
});

test('a draft whose submit is unanswered cannot be changed, and says why', async () => {
  const queueEntry = { runId: 'run-1', isSubmitUnanswered: true };

  await openDraft(buildDraft({ queueEntry }), { isOnline: false });

  expect(screen.getByText(/can’t be changed until Handlens confirms it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit draft' })).toBeNull();
});

test('"Try now" sends a draft without waiting for its backoff', async () => {
  const { api, serverData, setOnline } = await openDraft(buildQueuedDraft(), {
    isOnline: false,
  });
  api.interceptRouteOnce(UPLOAD_ROUTES.create, throwNetworkError);
  act(() => setOnline(true));
  await advanceTime(0);

  await pressButton('Try now');

  expect(serverData.records).toHaveLength(1);
});

test('an upload that fails in the background is resumed on return to the app', async () => {
  const { api, serverData, setOnline } = await openDraft(buildQueuedDraft(), {
    isOnline: false,
  });
  const disconnection = createDeferred();
  api.interceptRouteOnce(UPLOAD_ROUTES.upload, () => disconnection.promise.then(throwNetworkError));
  act(() => setOnline(true));
  await setAppState('background');
  disconnection.resolve();
  await advanceTime(0);
  expect(serverData.records).toHaveLength(0);

  await setAppState('active');

  expect(serverData.records).toHaveLength(1);
});

test('a draft rejected for lack of credit leads to the Store', async () => {
  await openDraft(buildQueuedDraft({ mode: 'deep' }), { profile: { creditBalance: 0 } });

  await pressButton('Go to Store');

  expect(screen).toHavePathname('/store');
});

test('a rejected draft is submitted with one tap once there is a credit', async () => {
  const { serverData } = await openDraft(
    buildDraft({ mode: 'deep', refusalCode: 'insufficient_credit' }),
    { profile: { creditBalance: 3 } },
  );

  await pressButton('Submit · 1 credit');

  expect(serverData.profile.creditBalance).toBe(2);
});

test('a draft rejected for lack of scans gives the reset date', async () => {
  await openDraft(buildQueuedDraft(), { profile: { quickScansRemaining: 0 } });

  expect(
    screen.getByText(/submit it from Mon 11 Jan, or make it a Deep Analysis/),
  ).toBeOnTheScreen();
});

test('a draft rejected for lack of consent is sent after the user agrees', async () => {
  const { serverData } = await openDraft(buildQueuedDraft(), { profile: { hasAiConsent: false } });

  await pressButton('Review and submit');
  await pressButton('Agree and submit');

  expect(serverData.records).toHaveLength(1);
});
