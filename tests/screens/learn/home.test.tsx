import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import {
  createLearnContext,
  findChallengeCard,
  renderLearn,
  selectAnswers,
  TODAY_ROUTE,
} from '../../support/learn';
import { launchApp, pressButton } from '../../support/renderApp';

test('the card shows the score and the new streak even when it cannot be reloaded', async () => {
  const { api } = await renderLearn('/');
  await pressButton(/^Today’s challenge/);
  await selectAnswers();
  api.setHandler(TODAY_ROUTE, () => createErrorResponse(500, 'internal_error'));
  await pressButton('Check answers');
  await screen.findByLabelText('Scored 2 of 3');
  await pressButton('Close');

  expect(
    await findChallengeCard('Read this road cut, 4-day streak, Scored 2 of 3'),
  ).toBeOnTheScreen();
});

test('a card that failed to load can be reloaded', async () => {
  const context = await createLearnContext();
  context.api.isReachable = false;
  await launchApp(context);
  await screen.findByText('Today’s challenge didn’t load');
  context.api.isReachable = true;
  await pressButton('Retry loading today’s challenge');

  expect(await findChallengeCard('Read this road cut, 3-day streak')).toBeOnTheScreen();
});

test('there is no card when the server has no challenge', async () => {
  const context = await createLearnContext();
  context.api.setHandler(TODAY_ROUTE, () => createErrorResponse(404, 'no_challenge'));
  await launchApp(context);

  await waitFor(() => expect(screen.queryByLabelText(/today’s challenge/i)).toBeNull());
  expect(context.api.listRequests(TODAY_ROUTE)).toHaveLength(1);
});
