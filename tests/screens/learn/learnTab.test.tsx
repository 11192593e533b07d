import { act, screen } from '@testing-library/react-native';
import { buildAttempt, buildChallenge } from '../../support/challengeBuilders';
import { createErrorResponse, hangRequest } from '../../support/fakeApi';
import {
  createLearnContext,
  findChallengeCard,
  PRACTICE_ROUTE,
  renderLearn,
  TODAY_ROUTE,
} from '../../support/learn';
import { launchApp, pressButton } from '../../support/renderApp';

const practice = [
  buildChallenge({ topic: 'Igneous', attempt: buildAttempt() }),
  buildChallenge({ topic: 'Igneous' }),
  buildChallenge({ topic: 'Structures' }),
];

test('the week marks the completed days and today', async () => {
  await renderLearn('/learn');

  expect(await screen.findByLabelText('Tuesday, not done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday, done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, today, not done')).toBeOnTheScreen();
});

test('each topic shows its progress', async () => {
  await renderLearn('/learn', { practice });

  expect(await screen.findByRole('button', { name: 'Igneous, 1 of 2 done' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Structures, 0 of 1 done' })).toBeOnTheScreen();
});

test('skeletons are shown while the requests are pending', async () => {
  const context = await createLearnContext();
  context.api.setHandler(TODAY_ROUTE, hangRequest);
  context.api.setHandler(PRACTICE_ROUTE, hangRequest);
  await launchApp(context, '/learn');

  expect(screen.getByLabelText('Loading today’s challenge')).toBeBusy();
  expect(screen.getByLabelText('Loading practice')).toBeBusy();
});

test('a server without content gives the empty state', async () => {
  const context = await createLearnContext();
  context.api.setHandler(TODAY_ROUTE, () => createErrorResponse(404, 'no_challenge'));
  await launchApp(context, '/learn');

  expect(await screen.findByText('No challenges yet')).toBeOnTheScreen();
  expect(screen.queryByText('Practice')).toBeNull();
});

test('challenges load when the connection returns', async () => {
  const context = await createLearnContext();
  context.setOnline(false);
  await launchApp(context, '/learn');
  await screen.findByText('Challenges need a connection');
  await act(async () => context.setOnline(true));

  expect(await findChallengeCard('Read this road cut, 3-day streak')).toBeOnTheScreen();
});

test('loaded challenges stay on the screen offline', async () => {
  const { setOnline } = await renderLearn('/learn');
  await act(async () => setOnline(false));

  expect(await findChallengeCard('Read this road cut, 3-day streak')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('practice is available when the daily challenge fails to load', async () => {
  const context = await createLearnContext({ practice });
  context.api.setHandler(TODAY_ROUTE, () => createErrorResponse(500, 'internal_error'));
  await launchApp(context, '/learn');

  expect(await screen.findByText('Today’s challenge didn’t load')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Igneous, 1 of 2 done' })).toBeOnTheScreen();
});

test('Retry reloads practice after a failure', async () => {
  const context = await createLearnContext();
  context.api.setHandler(PRACTICE_ROUTE, () => createErrorResponse(500, 'internal_error'));
  await launchApp(context, '/learn');
  await screen.findByText('Practice didn’t load');
  context.api.setHandler(PRACTICE_ROUTE, () => practice);
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Igneous, 1 of 2 done' })).toBeOnTheScreen();
});
