import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  createErrorResponse,
  FakeResponse,
  hangRequest,
  throwNetworkError,
} from '../../support/fakeApi';
import { doublePressButton, pressAndroidBackButton } from '../../support/flows';
import {
  ATTEMPT_ROUTE,
  createLearnContext,
  renderLearn,
  selectAnswers,
  submitAnswers,
} from '../../support/learn';
import { launchApp, pressButton, pressControl } from '../../support/renderApp';

async function openChallenge() {
  const context = await renderLearn('/learn');
  await pressButton(/^Today’s challenge/);
  return context;
}

test('Next is unavailable until an option is selected', async () => {
  await openChallenge();
  expect(screen.getByRole('button', { name: 'Choose 1 of 2' })).toBeDisabled();

  await pressControl('radio', 'An arch');
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('changing an earlier answer keeps the later ones', async () => {
  const { api } = await openChallenge();
  await selectAnswers();
  await pressButton('Previous');
  await pressControl('radio', 'An anticline');
  await pressButton('Next');
  await pressButton('Check answers');

  expect(api.listRequests(ATTEMPT_ROUTE).map(({ body }) => body.answers)).toEqual([[0, 0, 1]]);
});

test('a double tap sends one attempt', async () => {
  const { api } = await openChallenge();
  await selectAnswers();
  await doublePressButton('Check answers');

  expect(api.listRequests(ATTEMPT_ROUTE)).toHaveLength(1);
});

test('the answers cannot change while they are being sent', async () => {
  const { api } = await openChallenge();
  api.setHandler(ATTEMPT_ROUTE, hangRequest);
  await submitAnswers();

  expect(await screen.findByRole('button', { name: 'Checking' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Find the way up' })).toBeDisabled();
});

test('closing while the answers are being sent says that they may still count', async () => {
  const { api } = await openChallenge();
  api.setHandler(ATTEMPT_ROUTE, hangRequest);
  await submitAnswers();
  await screen.findByRole('button', { name: 'Checking' });

  await pressButton('Close');

  expect(screen.getByText(/may still count/)).toBeOnTheScreen();
});

test('the same answers can be sent again after a failure', async () => {
  const { api } = await openChallenge();
  api.setHandler(ATTEMPT_ROUTE, throwNetworkError);
  await submitAnswers();
  await screen.findByText(/^Your answers are still here/);
  api.restoreRoute(ATTEMPT_ROUTE);
  await pressButton('Send again');

  expect(await screen.findByLabelText('Scored 2 of 3')).toBeOnTheScreen();
  expect(api.listRequests(ATTEMPT_ROUTE)[1]?.body.answers).toEqual([0, 1, 1]);
});

test('submitting a deleted question says that it is unavailable', async () => {
  const { api } = await openChallenge();
  api.setHandler(ATTEMPT_ROUTE, () => createErrorResponse(404, 'not_found'));
  await submitAnswers();

  expect(await screen.findByText(/^This question is no longer available/)).toBeOnTheScreen();
});

test('closing without an answer needs no confirmation', async () => {
  await openChallenge();
  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
});

test('cancelling the discard dialog keeps the answer', async () => {
  await openChallenge();
  await pressControl('radio', 'An arch');
  await pressButton('Close');
  await pressButton('Cancel');

  expect(screen.getByRole('radio', { name: 'An arch' })).toBeChecked();
});

test('discarding leaves without sending an attempt', async () => {
  const { api } = await openChallenge();
  await selectAnswers();
  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Learn' })).toBeOnTheScreen();
  expect(api.listRequests(ATTEMPT_ROUTE)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous step, then asks before discarding', async () => {
    await openChallenge();
    await pressControl('radio', 'An arch');
    await pressButton('Next');

    await pressAndroidBackButton();
    expect(screen.getByRole('radio', { name: 'An arch' })).toBeChecked();

    await pressAndroidBackButton();
    expect(screen.getByText('Discard your answers?')).toBeOnTheScreen();
  });
} else {
  test('the back gesture is disabled only while there are unsent answers', async () => {
    const isGestureDisabled = () =>
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length > 0;
    await openChallenge();
    await selectAnswers();
    expect(isGestureDisabled()).toBe(true);

    await pressButton('Check answers');
    await screen.findByLabelText('Scored 2 of 3');
    expect(isGestureDisabled()).toBe(false);
  });
}

test('the image shows its credit and opens in the viewer', async () => {
  await openChallenge();
  expect(screen.getByText('Illustration')).toBeOnTheScreen();

  await pressButton(/^Zoom in/);
  expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen();
});

test('an image that failed to load can be reloaded', async () => {
  const context = await createLearnContext();
  context.api.setHandler('GET /images/:storageKey', throwNetworkError);
  await launchApp(context, '/challenge');
  await screen.findByText('The image didn’t load.');
  context.api.setHandler(
    'GET /images/:storageKey',
    () => new FakeResponse(200, new ArrayBuffer(1), { 'content-type': 'image/jpeg' }),
  );
  await pressButton('Retry');

  expect(await screen.findByTestId('photo')).toBeOnTheScreen();
});
