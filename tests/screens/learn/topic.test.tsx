import { screen } from '@testing-library/react-native';
import { buildChallenge } from '../../support/challengeBuilders';
import { createErrorResponse } from '../../support/fakeApi';
import { PRACTICE_ROUTE, renderLearn } from '../../support/learn';
import { advanceTime, pressButton } from '../../support/renderApp';

async function openQuestionFromTopic() {
  const practice = [buildChallenge({ topic: 'Folds', title: 'A bent bed' })];
  const context = await renderLearn('/topic?name=Folds', { practice });
  await pressButton(/^A bent bed/);
  await advanceTime(0);
  return context;
}

test('a topic that regains focus shows a changed question', async () => {
  const { challenges } = await openQuestionFromTopic();
  challenges.practice[0].title = 'A folded bed';

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^A folded bed/ })).toBeOnTheScreen();
});

test('a topic that cannot refresh says so', async () => {
  const { api } = await openQuestionFromTopic();
  api.setHandler(PRACTICE_ROUTE, () => createErrorResponse(500, 'internal_error'));

  await pressButton('Close');

  expect(await screen.findByText(/this may be out of date/)).toBeOnTheScreen();
});
