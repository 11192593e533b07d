import { screen } from '@testing-library/react-native';
import { buildTodayChallenge } from '../../support/challengeBuilders';
import { findChallengeCard, renderLearn, selectAnswers } from '../../support/learn';
import { advanceTime, pressButton } from '../../support/renderApp';

const TIME_TO_MIDNIGHT_MS = 60_000;

function renderBeforeMidnight() {
  jest.setSystemTime(new Date('2027-01-09T23:59:00'));
  return renderLearn('/learn');
}

function buildNextChallenge() {
  return buildTodayChallenge({ date: '2027-01-10', title: 'A quarry face' });
}

test('the next challenge appears at local midnight', async () => {
  const { challenges } = await renderBeforeMidnight();
  challenges.today = buildNextChallenge();
  await advanceTime(TIME_TO_MIDNIGHT_MS);

  expect(await findChallengeCard('A quarry face, 3-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday, today, not done')).toBeOnTheScreen();
});

test('the next challenge appears when the server reaches midnight after the phone', async () => {
  const { challenges } = await renderBeforeMidnight();
  await advanceTime(TIME_TO_MIDNIGHT_MS);
  await findChallengeCard('Read this road cut, 3-day streak');
  challenges.today = buildNextChallenge();
  await advanceTime(30_000);

  expect(await findChallengeCard('A quarry face, 3-day streak')).toBeOnTheScreen();
});

test('the previous challenge is not offered when the next one fails to load', async () => {
  const { api } = await renderBeforeMidnight();
  api.isReachable = false;
  await advanceTime(TIME_TO_MIDNIGHT_MS);

  expect(await screen.findByText('Today’s challenge didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('Read this road cut')).toBeNull();
});

test('a challenge in progress at midnight keeps its answers and extends the streak', async () => {
  const { challenges } = await renderBeforeMidnight();
  await pressButton(/^Today’s challenge/);
  await selectAnswers();
  challenges.today = buildNextChallenge();
  await advanceTime(TIME_TO_MIDNIGHT_MS);
  await pressButton('Check answers');

  expect(await screen.findByLabelText('Streak: 4 days')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '9 Jan challenge' })).toBeOnTheScreen();

  await pressButton('Go to Learn');
  expect(await findChallengeCard('A quarry face, 4-day streak')).toBeOnTheScreen();
});
