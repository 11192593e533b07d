import { screen } from '@testing-library/react-native';
import { buildAttempt, buildTodayChallenge } from '../../support/challengeBuilders';
import { createErrorResponse, loseResponse, throwNetworkError } from '../../support/fakeApi';
import {
  ATTEMPT_ROUTE,
  findChallengeCard,
  renderLearn,
  submitAnswers,
  TODAY_ROUTE,
} from '../../support/learn';
import { advanceTime, pressButton, pressControl } from '../../support/renderApp';

async function openChallenge() {
  const context = await renderLearn('/learn');
  await pressButton(/^Today’s challenge/);
  return context;
}

describe('an attempt whose response is lost', () => {
  async function loseAttemptResponse({ isRefetchFailing }) {
    const { api } = await openChallenge();
    api.interceptRouteOnce(ATTEMPT_ROUTE, loseResponse);
    if (isRefetchFailing) api.setHandler(TODAY_ROUTE, throwNetworkError);
    await submitAnswers();
    return api;
  }

  test('is shown after a refetch', async () => {
    await loseAttemptResponse({ isRefetchFailing: false });

    expect(await screen.findByLabelText('Scored 2 of 3')).toBeOnTheScreen();
  });

  test('is not called unchecked while its outcome is unknown', async () => {
    await loseAttemptResponse({ isRefetchFailing: true });
    await screen.findByRole('button', { name: 'Send again' });

    await pressButton('Close');

    expect(screen.getByText(/may have arrived, and may still count/)).toBeOnTheScreen();
  });

  test('is on the card after the form is closed', async () => {
    const api = await loseAttemptResponse({ isRefetchFailing: true });
    await pressButton('Close');
    api.restoreRoute(TODAY_ROUTE);

    await pressButton('Leave');

    expect(
      await findChallengeCard('Read this road cut, 4-day streak, Scored 2 of 3'),
    ).toBeOnTheScreen();
  });
});

test('an earlier attempt is not presented as the answers just sent', async () => {
  const { challenges } = await openChallenge();
  challenges.today.attempt = buildAttempt({ challengeId: challenges.today.id, answers: [1, 0, 1] });

  await submitAnswers();

  expect(await screen.findByText(/^You had already answered this challenge/)).toBeOnTheScreen();
});

test('an attempt names the options that were shown', async () => {
  const { api } = await openChallenge();

  await submitAnswers();

  expect(api.listRequests(ATTEMPT_ROUTE)[0].body.shownOptions).toEqual([
    ['An arch', 'Old layers'],
    ['An anticline', 'An antiform'],
    ['Find the way up', 'Use acid'],
  ]);
});

describe('after challenge_changed', () => {
  async function submitToEditedQuestion() {
    const { api, challenges } = await openChallenge();
    const today = structuredClone(challenges.today);
    today.steps[0].options = ['Old layers', 'An arch'];
    today.steps[1].options = ['An anticline', 'An upright antiform'];
    challenges.today = today;
    api.interceptRouteOnce(ATTEMPT_ROUTE, () => createErrorResponse(409, 'challenge_changed'));
    await submitAnswers();
    await advanceTime(0);
    return api;
  }

  test('the form returns to the step whose chosen option is gone', async () => {
    await submitToEditedQuestion();

    expect(await screen.findByRole('radio', { name: 'An upright antiform' })).not.toBeChecked();
    expect(screen.getByText(/^This question was updated/)).toBeOnTheScreen();
  });

  test('a choice follows its text to a new index', async () => {
    const api = await submitToEditedQuestion();

    await pressControl('radio', 'An upright antiform');
    await pressButton('Next');
    await pressButton('Send again');

    expect(api.listRequests(ATTEMPT_ROUTE)[1].body.answers).toEqual([1, 1, 1]);
  });
});

test('the request for today’s challenge has the UTC offset', async () => {
  const { api } = await renderLearn('/learn');

  expect(api.listRequests(TODAY_ROUTE)[0].query.utcOffsetMinutes).toBeCloseTo(0);
});

describe('a question that the user has had before', () => {
  const today = buildTodayChallenge({ isReview: true });

  test('is marked on its card', async () => {
    await renderLearn('/learn', { today });

    expect(await findChallengeCard('Read this road cut, Review, 3-day streak')).toBeOnTheScreen();
  });

  test('is marked in the form', async () => {
    await renderLearn('/challenge', { today });

    expect(await screen.findByText(/^A review/)).toBeOnTheScreen();
  });
});
