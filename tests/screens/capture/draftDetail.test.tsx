import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { writePendingDecision } from '@/src/lib/consentQueue';
import type { Draft } from '@/src/lib/drafts/draft';
import { buildDraft, USER_ID } from '../../support/builders';
import { createErrorResponse, hangRequest, throwNetworkError } from '../../support/fakeApi';
import { UPLOAD_ROUTES } from '../../support/fakeInvestigations';
import { buildQueuedDraft, createDeferred, createUploadContext } from '../../support/uploadContext';
import { setAppState } from '../../support/flows';
import { advanceTime, enterText, launchApp, pressButton } from '../../support/renderApp';

async function openDraft(draft: Draft, options: Parameters<typeof createUploadContext>[0] = {}) {
  const context = await createUploadContext({ ...options, drafts: [draft] });
  await launchApp(context, `/investigation/${draft.id}`);
  return context;
}

test.each([
  [false, 'Rock · On this phone only', /^It is on this phone only, and will be erased/],
  [true, 'Rock · Not backed up yet', /anything already uploaded is erased/],
])(
  'with hasStartedUpload %s, the header and the delete dialog say where the draft is',
  async (hasStartedUpload, expectedSubtitle, expectedMessage) => {
    await openDraft(buildDraft({ hasStartedUpload }));

    await pressButton('Delete draft');

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('a draft that is removed from the queue is not sent when the signal returns', async () => {
  const { api, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });

  await pressButton('Remove from queue');
  act(() => setOnline(true));
  await advanceTime(0);

  expect(screen.getByText('Not finished yet')).toBeOnTheScreen();
  expect(api.listRequests(UPLOAD_ROUTES.create)).toEqual([]);
});

describe('a queued Deep draft after an offline withdrawal of consent', () => {
  const NO_ANALYSIS_PATTERN = /turned off, so it will be saved to your account without an analysis/;

  async function openAfterWithdrawal() {
    const draft = buildQueuedDraft({ mode: 'deep' });
    const context = await createUploadContext({ drafts: [draft], isOnline: false });
    await writePendingDecision(USER_ID, { hasAiConsent: false });
    await launchApp(context, `/investigation/${draft.id}`);
  }

  test('its status says that it will be saved without an analysis', async () => {
    await openAfterWithdrawal();

    expect(screen.getByText(NO_ANALYSIS_PATTERN)).toBeOnTheScreen();
  });

  test('the dialog for leaving its form says that it will be saved without an analysis', async () => {
    await openAfterWithdrawal();
    await pressButton('Edit draft');
    await enterText('Title', 'Stop 4');

    await pressButton('Close');

    expect(screen.getByText(/^Either way it stays queued/)).toHaveTextContent(NO_ANALYSIS_PATTERN);
  });
});

test('a draft is deleted offline with its photos, after a confirmation', async () => {
  const { services } = await openDraft(buildDraft(), { isOnline: false });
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

test('a draft whose submit has no response cannot be changed, and says why', async () => {
  await openDraft(buildDraft({ status: { kind: 'locked', run: null } }), { isOnline: false });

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

test.each([
  ['create', 409, 'draft_limit', 'Too many unfinished uploads', 'Not sent'],
  ['create', 409, 'record_limit', 'Your Fieldbook is full', 'Not sent'],
  ['upload', 409, 'account_image_limit', 'Your account is full', 'Not sent'],
  ['upload', 422, 'image_too_narrow', 'A photo needs cropping', 'Not sent'],
  ['upload', 429, 'upload_busy', 'Waiting for other uploads', 'Queued'],
  ['submit', 503, 'model_busy', 'Waiting for the AI model', 'Queued'],
  ['submit', 429, 'uncharged_run_limit', 'Waiting for the daily limit', 'Queued'],
] as const)(
  'a %s answered with %i %s is explained on an editable draft',
  async (step, status, code, expectedSummary, expectedBadge) => {
    const { api, setOnline } = await openDraft(buildQueuedDraft(), { isOnline: false });
    api.setHandler(UPLOAD_ROUTES[step], () => createErrorResponse(status, code));

    act(() => setOnline(true));
    await advanceTime(0);

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit draft' })).toBeEnabled();
  },
);
